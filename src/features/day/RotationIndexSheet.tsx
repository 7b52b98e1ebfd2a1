import { type ReactElement, useRef } from 'react';

import { listDatedColumns } from '@/domain/layout/dated-week';
import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import { describeRotationIndex } from '@/domain/text/rotation-text';
import { describeWeekDates } from '@/domain/text/week-text';
import { getMonday } from '@/domain/time/date';
import { correctRotationIndex } from '@/domain/timetable/day-edits';
import { getRotationChoices } from '@/domain/timetable/school-day-edits';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';

/** Corrects the rotation week or day of a date with one tap. */
export function RotationIndexSheet({ navigation, route }: ScreenProps<'RotationIndex'>): ReactElement {
  const { date } = route.params;
  const localizer = useLocalizer();
  const { translate, formatDate } = localizer;
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const today = useToday();
  const { id, schedule } = useActiveTimetable();
  const sheetRef = useRef<SheetRef>(null);
  const { unit, indexes } = getRotationChoices(schedule);
  const currentIndex = getUpcomingRotationIndex(schedule, date);
  const dates =
    unit === 'day'
      ? formatDate(date, 'short', today)
      : describeWeekDates(listDatedColumns(schedule, getMonday(date)), today, localizer);
  const getName = (index: number): string => describeRotationIndex(schedule, index, localizer) ?? '';

  function selectIndex(index: number): void {
    if (index !== currentIndex) {
      const outcome = editSchedule(id, (current) => correctRotationIndex(current, date, index));
      showEditToast(outcome, translate('day.rotation.done', { dates, name: getName(index) }));
    }
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={translate(`day.rotation.${unit}.title`, { dates })} onClose={navigation.goBack}>
      <ChipGroup>
        {indexes.map((index) => (
          <Chip
            key={index}
            label={getName(index)}
            columnCount={Math.ceil(Math.sqrt(indexes.length))}
            isSelected={index === currentIndex}
            onPress={() => selectIndex(index)}
          />
        ))}
      </ChipGroup>
      <Text variant="label" color="textSecondary">
        {translate(`day.rotation.${unit}.effect`)}
      </Text>
    </Sheet>
  );
}
