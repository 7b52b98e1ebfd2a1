import { getBlockTextColor } from '@/domain/layout/color';
import { assignLanes, type Lane } from '@/domain/layout/lanes';
import type { Localizer } from '@/domain/text/localizer';
import {
  compareStarts,
  createTimeRange,
  getEnclosingTimeRange,
  getEndMin,
  MINUTES_PER_HOUR,
  type TimeRange,
} from '@/domain/time/minutes';

import { roundFraction, roundRect } from './fraction';
import type { ShownClass } from './shown-class';
import type { WidgetRow, WidgetTick } from './snapshot-format';

/** Everything that a row is built from. */
export type RowSource = { shownClass: ShownClass; lane: Lane; axis: TimeRange };

const MINUTES_PER_DIAL = 12 * MINUTES_PER_HOUR;
const DEGREES_PER_MINUTE = 360 / MINUTES_PER_DIAL;
const MAX_TICK_COUNT = 9;
/** A tick's text starts at its fraction, so a tick beyond this one would be clipped. */
const MAX_TICK_LEFT = 0.95;
const SINGLE_LANE: Lane = { index: 0, count: 1 };

function listTicks(axis: TimeRange, { formatHour }: Localizer): WidgetTick[] {
  const stepMin = Math.ceil(axis.durationMin / MINUTES_PER_HOUR / MAX_TICK_COUNT) * MINUTES_PER_HOUR;
  const ticks: WidgetTick[] = [];
  for (let offsetMin = 0; offsetMin <= axis.durationMin * MAX_TICK_LEFT; offsetMin += stepMin) {
    ticks.push({ text: formatHour(axis.startMin + offsetMin), left: roundFraction(offsetMin / axis.durationMin) });
  }
  return ticks;
}

export function buildRow({ shownClass, lane, axis }: RowSource, localizer: Localizer): WidgetRow {
  const { durationMin, periodNumbers, ...fields } = shownClass;
  const { startMin, color } = fields;
  const endMin = getEndMin(shownClass);
  return {
    ...fields,
    endMin,
    periodText: periodNumbers && localizer.translate('common.shortPeriod', { number: periodNumbers }),
    startText: localizer.formatTime(startMin),
    endText: localizer.formatTime(endMin),
    textColor: getBlockTextColor(color),
    ...roundRect({
      left: (startMin - axis.startMin) / axis.durationMin,
      top: lane.index / lane.count,
      width: durationMin / axis.durationMin,
      height: 1 / lane.count,
    }),
    startAngle: (startMin % MINUTES_PER_DIAL) * DEGREES_PER_MINUTE,
    sweepAngle: durationMin * DEGREES_PER_MINUTE,
  };
}

/**
 * The timeline runs from the full hour before the first class to the end of the last one, with colliding classes in
 * separate lanes. A cancelled class keeps its time free, so that the other rows equal those of a usual date.
 */
export function layOutDay(
  classes: ShownClass[],
  cancelledClasses: ShownClass[],
  localizer: Localizer,
): { rows: RowSource[]; ticks: WidgetTick[] } {
  const range = getEnclosingTimeRange([...classes, ...cancelledClasses]);
  if (!range) return { rows: [], ticks: [] };
  const axis = createTimeRange(range.startMin - (range.startMin % MINUTES_PER_HOUR), getEndMin(range));
  const lanes = assignLanes(classes);
  const rows = [
    ...cancelledClasses.map((shownClass) => ({ shownClass, lane: SINGLE_LANE, axis })),
    ...classes.map((shownClass, index) => ({ shownClass, lane: lanes[index]!, axis })),
  ];
  return {
    rows: rows.sort((first, second) => compareStarts(first.shownClass, second.shownClass)),
    ticks: listTicks(axis, localizer),
  };
}
