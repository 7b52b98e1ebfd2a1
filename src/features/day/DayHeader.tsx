import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDay, Schedule } from '@/domain/schedule/types';
import { describeClosure } from '@/domain/text/day-text';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationDay } from '@/domain/text/rotation-text';
import { addDays, type IsoDate } from '@/domain/time/date';
import { getEnclosingTimeRange } from '@/domain/time/minutes';
import { hasOwnBellSchedule } from '@/domain/timetable/school-day-edits';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { Tag, TagButton } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

function describeDate(date: IsoDate, today: IsoDate, { translate, formatDate }: Localizer): string {
  const dateText = formatDate(date, 'full', today);
  if (date === today) return translate('day.today', { date: dateText });
  return date === addDays(today, 1) ? translate('day.tomorrow', { date: dateText }) : dateText;
}

/** Returns `6 classes · 09:00–15:30`. */
function describeClasses({ occurrences }: ResolvedDay, { translate, formatTimeRange }: Localizer): string {
  const range = getEnclosingTimeRange(occurrences);
  if (!range) return translate('day.noClasses');
  return joinText([translate('common.classCount', { count: occurrences.length }), formatTimeRange(range)]);
}

function RotationDayTag({ schedule, day }: { schedule: Schedule; day: ResolvedDay }): ReactElement | null {
  const navigation = useAppNavigation();
  const label = describeRotationDay(schedule, day.rotationIndex, useLocalizer());
  if (label === null || day.closure) return null;
  // A date that follows another has the index of that date, which a correction of its own would not change.
  if (day.sourceDate !== null) return <Tag label={label} />;
  return <TagButton label={label} onPress={() => navigation.replace('RotationIndex', { date: day.date })} />;
}

export function DayHeader({ schedule, day }: { schedule: Schedule; day: ResolvedDay }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const { date, closure, bellSchedule } = day;
  // `DayChanges` names a day off and the times of this date alone.
  const summary = joinText([
    describeClasses(day, localizer),
    closure && closure.reason !== 'dayOff' ? describeClosure(closure, localizer) : null,
    closure || hasOwnBellSchedule(schedule, date) ? null : bellSchedule?.name,
  ]);
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {describeDate(date, today, localizer)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
      <RotationDayTag schedule={schedule} day={day} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingTop: 8 },
  text: { flexGrow: 1, flexBasis: 220, gap: 2 },
});
