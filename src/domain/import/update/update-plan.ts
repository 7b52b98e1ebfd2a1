import isEqual from 'fast-deep-equal';

import { removePrivateText } from '@/domain/formats/link/shared-schedule';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { findOverlap } from '@/domain/schedule/overlap';
import { isRepeating } from '@/domain/schedule/recurrence';
import { getUsualRange } from '@/domain/schedule/session-time';
import type { ClassSession, DaysOff, Schedule } from '@/domain/schedule/types';
import type { AppData, Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { removeDaysOff } from '@/domain/timetable/days-off';
import type { EditResult } from '@/domain/timetable/edit-error';
import { listAddedDaysOff, mergeSchedules } from '@/domain/timetable/merge/merge-schedules';
import type { MergeVersions } from '@/domain/timetable/merge/three-way-merge';
import { revertEdit } from '@/domain/timetable/revert-edit';
import { updateSchedule } from '@/domain/timetable/schedule-edits';
import { findSession, removeSession } from '@/domain/timetable/session-edits';
import { activateTimetable } from '@/domain/timetable/settings-edits';
import { isSameSubject } from '@/domain/timetable/subjects';
import { updateTimetable } from '@/domain/timetable/timetable-edits';

import { adoptIdentifiers } from './match-sessions';

/** Something that the update would remove, and that the receiver may have added or has annotated. */
export type Removal = { key: string; isKeptByDefault: boolean } & ({ session: ClassSession } | { daysOff: DaysOff });

export type UpdatePlan = MergeVersions<Schedule> & { timetable: Timetable; name: string; removals: Removal[] };

/** Version 1 stored no baseline. Whatever its links could not express was added by the receiver. */
function assumeBaseline({ rotation, bellSchedules, daysOff, sessions }: Schedule): Schedule {
  return {
    ...EMPTY_SCHEDULE,
    rotation,
    bellSchedules: bellSchedules.slice(0, 1),
    daysOff,
    sessions: sessions.filter(isRepeating).map((session) => ({
      ...session,
      teacher: '',
      note: '',
      recurrence: { ...session.recurrence, dateRanges: null },
      overrides: [],
    })),
  };
}

function hasPrivateText(session: ClassSession): boolean {
  return [session, ...session.overrides].some(({ teacher, note }) => teacher || note);
}

/** A link has no teacher or note, so it must not remove those of a file. They count as added by the receiver. */
function getBaseline({ baseline, schedule }: Timetable, incoming: Schedule): Schedule {
  if (!baseline) return assumeBaseline(schedule);
  if (incoming.sessions.some(hasPrivateText)) return baseline;
  return { ...baseline, sessions: baseline.sessions.map(removePrivateText) };
}

function hasAnnotations(session: ClassSession, received: ClassSession): boolean {
  return (['teacher', 'note', 'overrides'] as const).some((field) => !isEqual(session[field], received[field]));
}

/** A class of a subject that the sender does not have, at a free time, is probably the receiver's. */
function isProbablyAdded(session: ClassSession, { current, incoming }: MergeVersions<Schedule>): boolean {
  const time = { kind: 'clock', ...getUsualRange(current, session.time) } as const;
  const isKnownSubject = incoming.sessions.some(({ subject }) => isSameSubject(subject, session.subject));
  return !isKnownSubject && !findOverlap(incoming, { ...session, time });
}

function listRemovals(versions: MergeVersions<Schedule>, isBaselineAssumed: boolean): Removal[] {
  const { baseline, current, incoming } = versions;
  const sessionRemovals = current.sessions.flatMap((session) => {
    const received = findSession(baseline, session.id);
    if (!received || findSession(incoming, session.id) || !(isBaselineAssumed || hasAnnotations(session, received)))
      return [];
    return { key: session.id, session, isKeptByDefault: isBaselineAssumed && isProbablyAdded(session, versions) };
  });
  const removedDaysOff = isBaselineAssumed ? listAddedDaysOff(current.daysOff, incoming.daysOff) : [];
  return [
    ...sessionRemovals,
    ...removedDaysOff.map((daysOff, index) => ({ key: `daysOff ${index}`, daysOff, isKeptByDefault: true })),
  ];
}

export function planUpdate(timetable: Timetable, { name, schedule }: TimetableDraft): UpdatePlan {
  const baseline = getBaseline(timetable, schedule);
  // What both sides have added since the baseline must become one class, not two.
  const addedSessions = timetable.schedule.sessions.filter(({ id }) => !findSession(baseline, id));
  const incoming = adoptIdentifiers(baseline, schedule, addedSessions);
  const versions = { baseline, current: timetable.schedule, incoming };
  return { ...versions, timetable, name, removals: listRemovals(versions, timetable.baseline === null) };
}

/** Returns the versions in which `keptRemovals` count as added by the receiver. */
export function keepRemovals(plan: UpdatePlan, keptRemovals: Removal[]): MergeVersions<Schedule> {
  const baseline = keptRemovals.reduce(
    (schedule, removal) =>
      'session' in removal ? removeSession(schedule, removal.session.id) : removeDaysOff(schedule, removal.daysOff),
    plan.baseline,
  );
  return { baseline, current: plan.current, incoming: plan.incoming };
}

/** Stores the update and makes its timetable active. The label, reminders and vacation stay. */
export function applyUpdate(data: AppData, plan: UpdatePlan, keptRemovals: Removal[]): EditResult<AppData> {
  const { id } = plan.timetable;
  const renamedData = updateTimetable(activateTimetable(data, id), id, { name: plan.name, baseline: plan.incoming });
  return updateSchedule(renamedData, id, (current) => mergeSchedules({ ...keepRemovals(plan, keptRemovals), current }));
}

/** Reverts the update that changed the timetable from `before` to `after`, and keeps every other edit made since. */
export function undoUpdate(data: AppData, before: Timetable, after: Timetable): EditResult<AppData> {
  const renamedData = updateTimetable(data, before.id, { name: before.name, baseline: before.baseline });
  return updateSchedule(renamedData, before.id, (current) =>
    revertEdit({ before: before.schedule, after: after.schedule, current }),
  );
}
