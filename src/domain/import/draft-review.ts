import { findOverlap } from '@/domain/schedule/overlap';
import type { ClassSession, Schedule } from '@/domain/schedule/types';

import type { ImportNotice } from './notice-list';
import { compareSlots } from './session-slot';

/** A class of an imported file. The selected repeating candidates of one list never overlap. */
export type Candidate = { session: ClassSession; isSelected: boolean };

/** Returns the sessions of `schedule`, selected, and those left out for an overlap, unselected, in time order. */
export function listCandidates(schedule: Schedule, notices: readonly ImportNotice[]): Candidate[] {
  const selectedCandidates = schedule.sessions.map((session) => ({ session, isSelected: true }));
  const unselectedCandidates = notices
    .filter((notice) => notice.reason === 'overlap')
    .map(({ session }) => ({ session, isSelected: false }));
  return [...selectedCandidates, ...unselectedCandidates].sort((first, second) =>
    compareSlots(schedule, first.session, second.session),
  );
}

export function listSelectedSessions(candidates: readonly Candidate[]): ClassSession[] {
  return candidates.filter(({ isSelected }) => isSelected).map(({ session }) => session);
}

/** Selecting `target` deselects each candidate that overlaps it. Unchanged candidates keep their identity. */
export function toggleCandidate(
  schedule: Schedule,
  candidates: readonly Candidate[],
  target: ClassSession,
): Candidate[] {
  return candidates.map((candidate) => {
    if (candidate.session.id === target.id) return { ...candidate, isSelected: !candidate.isSelected };
    const isDisplaced = candidate.isSelected && findOverlap(schedule, target, [candidate.session]);
    return isDisplaced ? { ...candidate, isSelected: false } : candidate;
  });
}
