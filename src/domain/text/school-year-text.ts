import type { ChangedDay } from '@/domain/schedule/changed-days';
import type { Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { type ConversionOptions, hasDifferentWeeks } from '@/domain/timetable/rotation-conversion';
import { getSchoolWeekdays, type RotationCycle } from '@/domain/timetable/rotation-edits';

import { describeSourceDate } from './day-text';
import { joinText } from './join-text';
import type { Localizer } from './localizer';
import { describeRotationIndex } from './rotation-text';

function describeChangedClasses({ changedOccurrences }: ChangedDay, { translate }: Localizer): string | null {
  const [occurrence] = changedOccurrences;
  if (!occurrence) return null;
  if (changedOccurrences.length > 1)
    return translate('schoolYear.changedDays.several', { number: changedOccurrences.length });
  const { subject, status } = occurrence;
  const change = status === 'usual' || status === 'suspended' ? 'noted' : status;
  return translate(`schoolYear.changedDays.${change}`, { subject });
}

/** Returns what sets the day apart: `Follows Fri 9 April · Late start · Math cancelled`. */
export function describeChangedDay(changedDay: ChangedDay, today: IsoDate, localizer: Localizer): string {
  const { translate } = localizer;
  const { day, bellSchedule } = changedDay;
  return joinText([
    day.sourceDate && describeSourceDate(day.sourceDate, today, localizer),
    bellSchedule && (bellSchedule.name || translate('schoolYear.changedDays.usualTimes')),
    describeChangedClasses(changedDay, localizer),
  ]);
}

/** Returns what happens to the classes of `schedule` when its rotation becomes `cycle`. */
export function describeRotationChange(
  schedule: Schedule,
  cycle: RotationCycle | null,
  options: ConversionOptions,
  localizer: Localizer,
): string {
  const { translate, formatWeekday } = localizer;
  const { rotation } = schedule;
  const getName = (index: number): string => describeRotationIndex(schedule, index, localizer) ?? '';
  const weekday = formatWeekday(getSchoolWeekdays(schedule)[0]!, 'long');
  if (cycle && cycle.unit === rotation?.unit)
    return translate('schoolYear.rotation.effects.shortened', { name: getName(cycle.length) });
  if (rotation?.unit === 'day')
    return translate('schoolYear.rotation.effects.toWeekdays', { name: getName(0), weekday });
  const dayEffect = options.convertsWeekdays ? 'toRotationDays' : 'onWeekdays';
  const sentences = [
    hasDifferentWeeks(schedule)
      ? translate('schoolYear.rotation.effects.keptWeek', { name: getName(options.keptWeekIndex) })
      : null,
    cycle && translate(`schoolYear.rotation.effects.${dayEffect}`, { weekday }),
  ];
  return joinText(sentences, ' ');
}
