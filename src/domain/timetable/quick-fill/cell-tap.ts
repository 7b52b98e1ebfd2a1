import isEqual from 'fast-deep-equal';

import { createId } from '@/domain/common/id';
import type { RepeatingSession, Schedule } from '@/domain/schedule/types';
import { addDays, compareDates, type DateRange, type IsoDate } from '@/domain/time/date';
import { subtractDateRanges } from '@/domain/time/date-ranges';
import { isSameSubject } from '@/domain/timetable/subjects';

import { listPeriodCells } from './period-cells';
import type { SessionChange } from './session-change';
import {
  createRecurrence,
  hasPresetInSlot,
  listDaySessions,
  listWeekIndexes,
  setWeekIndexes,
  type Slot,
} from './slots';
import type { SubjectPreset } from './subject-presets';
import { cancelMovedOccurrences, restrictToWeeks, subtractSlot } from './subtract-slot';

export type CellChange = SessionChange & { outcome: 'filled' | 'replaced' | 'cleared' };

/** `dateRanges` needs bounds, so a term without one is taken to extend this far from today. */
const UNBOUNDED_TERM_DAY_COUNT = 366;

/** Returns the dates of the term that none of `courses` takes, or null when they take none or all. */
function listFreeDateRanges({ term }: Schedule, courses: RepeatingSession[], today: IsoDate): DateRange[] | null {
  const takenRanges = courses.flatMap(({ recurrence }) => recurrence.dateRanges ?? []);
  if (takenRanges.length === 0) return null;
  const startDate = term.startDate ?? addDays(today, -UNBOUNDED_TERM_DAY_COUNT);
  const endDate = term.endDate ?? addDays(today, UNBOUNDED_TERM_DAY_COUNT);
  const freeRanges = startDate <= endDate ? subtractDateRanges([{ startDate, endDate }], takenRanges) : [];
  return freeRanges.length > 0 ? freeRanges : null;
}

/** A class that only changes its location or weeks keeps the details, dates and overrides of `previous`. */
function inheritDetails(schedule: Schedule, session: RepeatingSession, previous: RepeatingSession): RepeatingSession {
  const { overrides } = restrictToWeeks(schedule, previous, listWeekIndexes(schedule, session.recurrence));
  const isPartOfPrevious = previous.time.kind === 'periods' && previous.time.firstIndex < previous.time.lastIndex;
  return {
    ...session,
    teacher: previous.teacher || session.teacher,
    note: previous.note,
    recurrence: { ...session.recurrence, dateRanges: previous.recurrence.dateRanges },
    overrides: isPartOfPrevious ? cancelMovedOccurrences(overrides) : overrides,
  };
}

/** Returns the session that equals `session` in other weeks than that of `slot`. */
function findOtherWeekDuplicate(
  schedule: Schedule,
  session: RepeatingSession,
  slot: Slot,
): RepeatingSession | undefined {
  const getContent = ({ subject, location, teacher, color, note, time, recurrence }: RepeatingSession): unknown[] => [
    [subject, location, teacher, color, note],
    [time, recurrence.dateRanges],
  ];
  const sameWeekSessions = listDaySessions(schedule, slot);
  return listDaySessions(schedule, { ...slot, rotationIndex: null }).find(
    (other) => !sameWeekSessions.includes(other) && isEqual(getContent(other), getContent(session)),
  );
}

function mergeWeeks(schedule: Schedule, first: RepeatingSession, second: RepeatingSession): RepeatingSession {
  const parts = [first, second].map((part) =>
    restrictToWeeks(schedule, part, listWeekIndexes(schedule, part.recurrence)),
  );
  const overrides = parts.flatMap((part) => part.overrides).sort(compareDates);
  const weekIndexes = parts.flatMap(({ recurrence }) => listWeekIndexes(schedule, recurrence));
  return setWeekIndexes(schedule, { ...first, overrides }, weekIndexes);
}

/**
 * Returns the change for a tap on `slot`: it clears a slot that shows `preset`, and otherwise writes `preset` to it. A
 * course that the slot does not show on `today` stays, and the new class takes the dates that it leaves free.
 */
export function planCellTap(schedule: Schedule, slot: Slot, preset: SubjectPreset, today: IsoDate): CellChange {
  const { sessions: removed, hiddenSessions } = listPeriodCells(schedule, slot, today)[slot.periodIndex]!;
  const remainders = removed.flatMap((session) => subtractSlot(schedule, session, slot));
  if (hasPresetInSlot(schedule, { slot, sessions: removed }, preset))
    return { outcome: 'cleared', removed, added: remainders };

  const newSession: RepeatingSession = {
    id: createId(),
    ...preset,
    note: '',
    recurrence: { ...createRecurrence(slot), dateRanges: listFreeDateRanges(schedule, hiddenSessions, today) },
    time: { kind: 'periods', firstIndex: slot.periodIndex, lastIndex: slot.periodIndex },
    overrides: [],
  };
  const previous = removed.find(({ subject }) => isSameSubject(subject, preset.subject));
  const session = previous ? inheritDetails(schedule, newSession, previous) : newSession;
  const duplicate = findOtherWeekDuplicate(schedule, session, slot);
  const outcome = removed.length > 0 ? 'replaced' : 'filled';
  return duplicate
    ? { outcome, removed: [...removed, duplicate], added: [...remainders, mergeWeeks(schedule, duplicate, session)] }
    : { outcome, removed, added: [...remainders, session] };
}
