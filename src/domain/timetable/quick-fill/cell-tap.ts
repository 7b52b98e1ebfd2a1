import { areSlotsOverlapping, findOverlappingSession, type WeeklySlot } from '@/domain/schedule/overlap';
import { getOtherRotationWeek } from '@/domain/schedule/rotation';
import type { ClassSession, Schedule, SessionDraft } from '@/domain/schedule/types';
import { areRangesOverlapping, getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { type Period, ROTATION_WEEKS } from '@/domain/timetable/schemas';
import { createSession } from '@/domain/timetable/session-edits';
import { isSameSubject } from '@/domain/timetable/subjects';

import type { SessionChange } from './session-change';
import { isSamePreset, type SubjectPreset } from './subject-presets';

export type CellChange = SessionChange & { outcome: 'filled' | 'replaced' | 'cleared' };

const MERGE_FIELDS = ['weekday', 'startMin', 'durationMin', 'subject', 'location', 'teacher', 'color', 'note'] as const;

/** Returns true when `preset` occupies `slot` in each week that the slot covers. */
export function hasPresetInSlot(sessions: readonly SessionDraft[], slot: WeeklySlot, preset: SubjectPreset): boolean {
  const presetSessions = listSessionsInSlot(sessions, slot).filter((session) => isSamePreset(session, preset));
  const weeks = slot.rotationWeek ? [slot.rotationWeek] : ROTATION_WEEKS;
  return weeks.every((rotationWeek) => findOverlappingSession({ ...slot, rotationWeek }, presetSessions));
}

export function listSessionsInSlot<Session extends WeeklySlot>(
  sessions: readonly Session[],
  slot: WeeklySlot,
): Session[] {
  return sessions.filter((session) => areSlotsOverlapping(session, slot));
}

/** Returns the parts of `session` before and after `slot`, without the breaks that separate them from it. */
function listRemainders(session: TimeRange, slot: TimeRange, periods: readonly Period[]): TimeRange[] {
  const coveredPeriods = periods.filter((period) => areRangesOverlapping(period, session));
  const previousPeriod = coveredPeriods.filter(({ startMin }) => startMin < slot.startMin).at(-1);
  const nextPeriod = coveredPeriods.find(({ startMin }) => startMin > slot.startMin);
  const headEndMin = previousPeriod ? getEndMin(previousPeriod) : slot.startMin;
  const tailStartMin = nextPeriod?.startMin ?? getEndMin(slot);
  return [
    { startMin: session.startMin, durationMin: headEndMin - session.startMin },
    { startMin: tailStartMin, durationMin: getEndMin(session) - tailStartMin },
  ].filter(({ durationMin }) => durationMin >= MIN_DURATION_MIN);
}

/** Returns what is left of `session` outside `slot`: its other week and its other periods. The first keeps the `id`. */
function subtractSlot(session: ClassSession, slot: WeeklySlot, periods: readonly Period[]): ClassSession[] {
  const rotationWeek = session.rotationWeek ?? slot.rotationWeek;
  const parts = listRemainders(session, slot, periods).map((range) => ({ ...session, ...range, rotationWeek }));
  if (session.rotationWeek === null && slot.rotationWeek !== null) {
    parts.unshift({ ...session, rotationWeek: getOtherRotationWeek(slot.rotationWeek) });
  }
  return parts.map((part, index) => (index === 0 ? part : createSession(part, session.timetableId)));
}

/** Returns the session that equals `session` in the other week. The two are stored as one every-week session. */
function findOtherWeekDuplicate(session: SessionDraft, sessions: readonly ClassSession[]): ClassSession | undefined {
  if (session.rotationWeek === null || session.excludedDates.length > 0) return undefined;
  const otherWeek = getOtherRotationWeek(session.rotationWeek);
  return sessions.find(
    (other) => other.rotationWeek === otherWeek && MERGE_FIELDS.every((field) => other[field] === session[field]),
  );
}

/** Returns the change for a tap on `slot`: it clears a slot that holds `preset`, and otherwise writes `preset` to it. */
export function planCellTap({ timetable, sessions }: Schedule, slot: WeeklySlot, preset: SubjectPreset): CellChange {
  const removed = listSessionsInSlot(sessions, slot);
  const remainders = removed.flatMap((session) => subtractSlot(session, slot, timetable.periods));
  if (hasPresetInSlot(removed, slot, preset)) return { outcome: 'cleared', removed, added: remainders };

  const outcome = removed.length > 0 ? 'replaced' : 'filled';
  // A class that only changes its room or weeks keeps its own details.
  const previousSession = removed.find(({ subject }) => isSameSubject(subject, preset.subject));
  const details = {
    teacher: previousSession?.teacher || preset.teacher,
    note: previousSession?.note ?? '',
    excludedDates: previousSession?.excludedDates ?? [],
  };
  const session = createSession({ ...preset, ...slot, ...details }, timetable.id);
  const duplicate = findOtherWeekDuplicate(session, sessions);
  return duplicate
    ? { outcome, removed: [...removed, duplicate], added: [...remainders, { ...duplicate, rotationWeek: null }] }
    : { outcome, removed, added: [...remainders, session] };
}
