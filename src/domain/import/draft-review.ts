import { groupByKey } from '@/domain/common/group-by-key';
import { findOverlap } from '@/domain/schedule/overlap';
import type { ClassSession, Schedule } from '@/domain/schedule/types';

import type { SeriesEntry } from './imported-timetable';
import type { ImportNotice } from './notice-list';
import { compareSlots } from './session-slot';

/**
 * A class of an imported file: a repeating session, or all one-date `sessions` of a series, of which `session` is the
 * first. The selected candidates of one list never conflict.
 */
export type Candidate = SeriesEntry & { sessions: ClassSession[]; isSelected: boolean };

/** Returns the classes of `schedule`, selected, and those left out for an overlap, unselected, in time order. */
export function listCandidates(
  schedule: Schedule,
  notices: readonly ImportNotice[],
  seriesEntries: readonly SeriesEntry[] = [],
): Candidate[] {
  const seriesById = new Map(seriesEntries.map(({ session, series }) => [session.id, series]));
  const selectedSessions = new Set(schedule.sessions);
  const unselectedSessions = notices.filter((notice) => notice.reason === 'overlap').map(({ session }) => session);
  const groups = groupByKey(
    [...selectedSessions, ...unselectedSessions].sort((first, second) => compareSlots(schedule, first, second)),
    (session) => (session.recurrence.kind === 'singleDate' && seriesById.get(session.id)?.id) || session,
  );
  return [...groups.values()].map((sessions) => {
    const [session] = sessions;
    return { session, sessions, series: seriesById.get(session.id), isSelected: selectedSessions.has(session) };
  });
}

export function listSelectedSessions(candidates: readonly Candidate[]): ClassSession[] {
  return candidates.filter(({ isSelected }) => isSelected).flatMap(({ sessions }) => sessions);
}

function areParallelGroups({ series: first }: Candidate, { series: second }: Candidate): boolean {
  return first?.choiceId === second?.choiceId && first?.id !== second?.id;
}

/** Returns true when at most one of `first` and `second` can be selected. */
export function areConflicting(schedule: Schedule, first: Candidate, second: Candidate): boolean {
  return areParallelGroups(first, second) || findOverlap(schedule, first.session, [second.session]) !== null;
}

function setSelected(schedule: Schedule, candidates: Candidate[], target: Candidate, isSelected: boolean): Candidate[] {
  return candidates.map((candidate) => {
    if (candidate.session === target.session) return { ...candidate, isSelected };
    const isDisplaced = isSelected && candidate.isSelected && areConflicting(schedule, target, candidate);
    return isDisplaced ? { ...candidate, isSelected: false } : candidate;
  });
}

/**
 * Selecting `session` deselects each candidate that conflicts with it. If that replaces a parallel group, the rest of its
 * own group is selected too. Unchanged candidates keep their identity.
 */
export function toggleCandidate(schedule: Schedule, candidates: Candidate[], session: ClassSession): Candidate[] {
  const target = candidates.find((candidate) => candidate.session.id === session.id)!;
  const replacesGroup = candidates.some((candidate) => candidate.isSelected && areParallelGroups(target, candidate));
  const targets = replacesGroup ? candidates.filter(({ series }) => series?.id === target.series?.id) : [];
  return [...targets, target].reduce(
    (current, candidate) => setSelected(schedule, current, candidate, !target.isSelected),
    candidates,
  );
}
