import type { DaysOff, Schedule } from '@/domain/schedule/types';
import { compareDates } from '@/domain/time/date';
import { compareStartDates } from '@/domain/time/date-ranges';

import type { EditResult } from './edit-error';
import { findSession, isSamePlacement } from './session-edits';
import { validateSession } from './session-validation';

/** The schedule before and after the edit, and now. */
type Versions<Value> = { before: Value; after: Value; current: Value };

function revertValue<Value>({ before, after, current }: Versions<Value>): Value {
  return before === after ? current : before;
}

/** Reverts the elements that the edit added, changed or removed. An edit shares the elements that it leaves alone. */
function revertList<Item>({ before, after, current }: Versions<Item[]>, getKey: (item: Item) => string): Item[] {
  if (current === after) return before;
  if (before === after) return current;
  const indexByKey = (items: Item[]): Map<string, Item> => new Map(items.map((item) => [getKey(item), item]));
  const [beforeItems, afterItems, items] = [indexByKey(before), indexByKey(after), indexByKey(current)];
  for (const key of afterItems.keys()) {
    if (!beforeItems.has(key)) items.delete(key);
  }
  for (const [key, item] of beforeItems) {
    const wasDeletedLater = afterItems.has(key) && !items.has(key);
    if (afterItems.get(key) !== item && !wasDeletedLater) items.set(key, item);
  }
  return [...items.values()];
}

function getDaysOffKey({ startDate, endDate }: DaysOff): string {
  return startDate + endDate;
}

/** Undoes the edit from `before` to `after`, and keeps every other edit that `current` has. */
export function revertEdit({ before, after, current }: Versions<Schedule>): EditResult<Schedule> {
  if (current === after) return { ok: true, value: before };
  const selectField = <Field extends keyof Schedule>(field: Field): Versions<Schedule[Field]> => ({
    before: before[field],
    after: after[field],
    current: current[field],
  });
  const schedule: Schedule = {
    term: revertValue(selectField('term')),
    rotation: revertValue(selectField('rotation')),
    firstPeriodNumber: revertValue(selectField('firstPeriodNumber')),
    prefersHourRows: revertValue(selectField('prefersHourRows')),
    vacation: revertValue(selectField('vacation')),
    bellSchedules: revertList(selectField('bellSchedules'), ({ id }) => id),
    daysOff: [...revertList(selectField('daysOff'), getDaysOffKey)].sort(compareStartDates),
    dayOverrides: [...revertList(selectField('dayOverrides'), ({ date }) => date)].sort(compareDates),
    sessions: revertList(selectField('sessions'), ({ id }) => id),
  };

  // A class that was added or moved after the edit may occupy the slot of a restored one.
  for (const session of schedule.sessions) {
    const original = findSession(before, session.id);
    if (original && isSamePlacement(original, session)) continue;
    const result = validateSession(schedule, session);
    if (!result.ok) return result;
  }
  return { ok: true, value: schedule };
}
