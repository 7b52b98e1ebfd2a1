import { type ReactElement, useRef } from 'react';

import { listDatedColumns } from '@/domain/layout/dated-week';
import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import { describeRotationDay, describeRotationIndex } from '@/domain/text/rotation-text';
import { describeWeekDates } from '@/domain/text/week-text';
import { getMonday } from '@/domain/time/date';
import { correctRotationIndex } from '@/domain/timetable/day-edits';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { RotationChips } from '@/ui/RotationChips';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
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
  const currentIndex = getUpcomingRotationIndex(schedule, date) ?? 0;
  const unit = describeRotationDay(schedule, currentIndex, localizer) === null ? 'week' : 'day';
  const dates =
    unit === 'day'
      ? formatDate(date, 'short', today)
      : describeWeekDates(listDatedColumns(schedule, getMonday(date)), today, localizer);

  function selectIndex(index: number): void {
    if (index !== currentIndex) {
      const outcome = editSchedule(id, (current) => correctRotationIndex(current, date, index));
      const name = describeRotationIndex(schedule, index, localizer) ?? '';
      showEditToast(outcome, translate('day.rotation.done', { dates, name }));
    }
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={translate(`day.rotation.${unit}.title`, { dates })} onClose={navigation.goBack}>
      <RotationChips
        schedule={schedule}
        label={translate(`day.rotation.${unit}.effect`)}
        selectedIndexes={[currentIndex]}
        onPress={selectIndex}
      />
    </Sheet>
  );
}
