import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { compareOccurrences } from '@/domain/schedule/session-occurrences';
import type { IsoDate } from '@/domain/time/date';
import type { ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { closeDate, followDate } from '@/domain/timetable/school-day-edits';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';

import { DayActions } from './DayActions';
import { DayChanges } from './DayChanges';
import { DayHeader } from './DayHeader';
import { FollowDaySheet } from './FollowDaySheet';
import { OccurrenceRow } from './OccurrenceRow';

export function DaySheet({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const { translate, formatDate } = useLocalizer();
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const today = useToday();
  const { id, schedule } = useActiveTimetable();
  const sheetRef = useRef<SheetRef>(null);
  const [isFollowSheetOpen, setIsFollowSheetOpen] = useState(false);
  const day = resolveDay(schedule, date);
  const occurrences = [...day.occurrences, ...day.cancelledOccurrences].sort(compareOccurrences);

  function applyAndClose(edit: ScheduleEdit, message: string): void {
    const outcome = editSchedule(id, edit);
    showEditToast(outcome, message);
    if (outcome.ok) sheetRef.current?.close();
  }

  function cancelSchool(): void {
    applyAndClose(
      (current) => closeDate(current, date),
      translate('day.closed', { date: formatDate(date, 'short', today) }),
    );
  }

  function followDay(targetDate: IsoDate, sourceDate: IsoDate): void {
    applyAndClose(
      (current) => followDate(current, targetDate, sourceDate),
      translate(sourceDate === targetDate ? 'day.restored.classes' : 'day.follow.done', {
        date: formatDate(targetDate, 'short', today),
        sourceDate: formatDate(sourceDate, 'short', today),
      }),
    );
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={formatDate(date, 'full', today)}
        header={<DayHeader schedule={schedule} day={day} />}
        footer={<DayActions day={day} onCancelSchool={cancelSchool} onFollowDay={() => setIsFollowSheetOpen(true)} />}
        onClose={navigation.goBack}
      >
        <DayChanges schedule={schedule} day={day} onEdit={applyAndClose} />
        <View>
          {occurrences.map((occurrence) => (
            <OccurrenceRow
              key={`${occurrence.sessionId} ${occurrence.startMin}`}
              occurrence={occurrence}
              onPress={() =>
                navigation.replace('ClassEditor', { sessionId: occurrence.sessionId, date, scope: 'date' })
              }
            />
          ))}
        </View>
      </Sheet>
      {isFollowSheetOpen && (
        <FollowDaySheet
          schedule={schedule}
          date={date}
          onSelect={followDay}
          onClose={() => setIsFollowSheetOpen(false)}
        />
      )}
    </>
  );
}
