import { compareSlots, findOverlappingSession } from '@/domain/schedule/overlap';
import type { SessionDraft } from '@/domain/schedule/types';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';

/** A class of an imported file. The selected candidates of one list never overlap. */
export type Candidate = { index: number; session: SessionDraft; isSelected: boolean };

/** Returns the sessions of `draft`, selected, and those left out for an overlap, unselected, in time order. */
export function listCandidates(draft: TimetableDraft, notices: readonly ImportNotice[]): Candidate[] {
  const selectedCandidates = draft.sessions.map((session) => ({ session, isSelected: true }));
  const unselectedCandidates = notices
    .filter((notice) => notice.reason === 'overlap')
    .map(({ session }) => ({ session, isSelected: false }));
  return [...selectedCandidates, ...unselectedCandidates]
    .sort((first, second) => compareSlots(first.session, second.session))
    .map((candidate, index) => ({ ...candidate, index }));
}

export function listSelectedSessions(candidates: readonly Candidate[]): SessionDraft[] {
  return candidates.filter(({ isSelected }) => isSelected).map(({ session }) => session);
}

/** Selecting `target` deselects each candidate that overlaps it. Unchanged candidates keep their identity. */
export function toggleCandidate(candidates: readonly Candidate[], target: Candidate): Candidate[] {
  return candidates.map((candidate) => {
    if (candidate.index === target.index) return { ...candidate, isSelected: !candidate.isSelected };
    const isDisplaced = candidate.isSelected && findOverlappingSession(candidate.session, [target.session]);
    return isDisplaced ? { ...candidate, isSelected: false } : candidate;
  });
}
