import { groupByKey } from '@/domain/common/group-by-key';
import { compareStarts, createTimeRange, getEndMin, type TimeRange } from '@/domain/time/minutes';
import { arePeriodsValid } from '@/domain/timetable/periods/period-setup';

import { getFirstPeriodNumber, type TableContent } from './entry';

/** Unnumbered rows that are all this short are a time axis, on which one class fills several rows. */
const MAX_AXIS_ROW_MIN = 30;

/** Returns `slots` as periods that keep the table's numbering, or no periods when that is impossible. */
export function listPeriods(slots: TableContent['slots']): TimeRange[] {
  const isNumbered = slots.some(({ span }) => span);
  const timedSlots = slots
    .filter(({ span, isBreak }) => (isNumbered ? span && span.first === span.last : !isBreak))
    .flatMap(({ span, startMin, endMin }) =>
      startMin === undefined || endMin === undefined
        ? []
        : { number: span?.first, ...createTimeRange(startMin, endMin) },
    );
  const distinctSlots = [...groupByKey(timedSlots, (slot) => JSON.stringify(slot)).values()]
    .map(([slot]) => slot)
    .sort(compareStarts);
  const periods = distinctSlots.map(({ startMin, durationMin }) => ({ startMin, durationMin }));

  const firstNumber = getFirstPeriodNumber(slots);
  const arePeriods = isNumbered
    ? distinctSlots.every(({ number }, index) => number === firstNumber + index)
    : periods.some(({ durationMin }) => durationMin > MAX_AXIS_ROW_MIN);
  const areDisjoint = periods.slice(1).every(({ startMin }, index) => startMin >= getEndMin(periods[index]!));
  return arePeriods && areDisjoint && arePeriodsValid(periods) ? periods : [];
}
