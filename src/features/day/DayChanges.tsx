import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import type { ResolvedDay, Schedule } from '@/domain/schedule/types';
import { describeClosure, describeSourceDate } from '@/domain/text/day-text';
import { updateDayOverride } from '@/domain/timetable/day-edits';
import { removeDaysOff } from '@/domain/timetable/days-off';
import type { ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { hasOwnBellSchedule } from '@/domain/timetable/school-day-edits';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { useLocalizer } from '@/ui/use-localizer';

type DayChangesProps = { schedule: Schedule; day: ResolvedDay; onEdit: (edit: ScheduleEdit, message: string) => void };

/** What was changed for the whole date, each with the action that resets it. */
export function DayChanges({ schedule, day, onEdit }: DayChangesProps): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatDate } = localizer;
  const today = useToday();
  const { date, closure, sourceDate, bellSchedule } = day;

  function renderChange(icon: LucideIcon, name: string, kind: 'classes' | 'times', reset: ScheduleEdit): ReactElement {
    const message = translate(`day.restored.${kind}`, { date: formatDate(date, 'short', today) });
    const action = { label: translate(`day.restore.${kind}`), onPress: () => onEdit(reset, message) };
    return <Banner tone="accent" icon={icon} message={name} action={action} />;
  }

  return (
    <>
      {closure?.reason === 'dayOff' &&
        renderChange(TreePalm, describeClosure(closure, localizer), 'classes', (current) =>
          removeDaysOff(current, { startDate: date, endDate: date }),
        )}
      {sourceDate !== null &&
        renderChange(ArrowLeftRight, describeSourceDate(sourceDate, today, localizer), 'classes', (current) =>
          updateDayOverride(current, date, { sourceDate: null }),
        )}
      {bellSchedule &&
        !closure &&
        hasOwnBellSchedule(schedule, date) &&
        renderChange(Clock, bellSchedule.name || translate('day.otherTimes'), 'times', (current) =>
          updateDayOverride(current, date, { bellScheduleId: null }),
        )}
    </>
  );
}
