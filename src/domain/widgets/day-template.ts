import type { ResolvedDay, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationIndex } from '@/domain/text/rotation-text';
import { getWeekday, type Weekday } from '@/domain/time/date';
import { getEnclosingTimeRange, getEndMin } from '@/domain/time/minutes';

import { listEntrySources } from './class-entries';
import type { ClassInterners } from './class-interners';
import { layOutDay } from './day-rows';
import { getShownClass, type ShownClass } from './shown-class';
import type { WidgetDayTemplate } from './snapshot-format';

/** Everything that a template is built from. */
type ShownDay = {
  weekday: Weekday;
  rotationText: string;
  classes: ShownClass[];
  cancelledClasses: ShownClass[];
};

export function getShownDay(day: ResolvedDay, schedule: Schedule, localizer: Localizer): ShownDay {
  return {
    weekday: getWeekday(day.date),
    rotationText: describeRotationIndex(schedule, day.closure ? null : day.rotationIndex, localizer) ?? '',
    classes: day.occurrences.map((occurrence) => getShownClass(occurrence, schedule, localizer)),
    cancelledClasses: day.cancelledOccurrences.map((occurrence) => getShownClass(occurrence, schedule, localizer)),
  };
}

export function buildDayTemplate(
  { weekday, rotationText, classes, cancelledClasses }: ShownDay,
  { internRow, internEntry }: ClassInterners,
  localizer: Localizer,
): WidgetDayTemplate {
  const { translate, formatWeekday, formatTime, formatTimeRange } = localizer;
  const count = classes.length;
  const weekdayText = formatWeekday(weekday, 'long');
  const range = getEnclosingTimeRange(classes);
  const rangeText = range ? formatTimeRange(range) : '';
  const { rows, ticks } = layOutDay(classes, cancelledClasses, localizer);
  return {
    weekday,
    weekdayText,
    rotationText,
    countUnit: translate('widgets.countUnit', { count }),
    rangeText,
    endText: range ? translate('home.status.ends', { time: formatTime(getEndMin(range)) }) : '',
    spokenText: `${joinText([weekdayText, rotationText, translate('common.classCount', { count }), rangeText], ', ')}.`,
    ticks,
    rowIndexes: rows.map(internRow),
    entryIndexes: listEntrySources(classes).map(internEntry),
  };
}
