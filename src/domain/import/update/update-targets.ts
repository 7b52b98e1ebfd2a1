import { isSameName } from '@/domain/import/save-draft';
import type { AppData, Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { findUnfilledTimetable } from '@/domain/timetable/new-timetable';

import { getSimilarity } from './match-sessions';

export type UpdateTarget = {
  timetable: Timetable;
  /** True when most classes are the same. */
  isSimilar: boolean;
  hasSameName: boolean;
};

const MIN_SIMILARITY = 0.5;

/** Two children often share a term name, so it counts for less than their classes. */
const SAME_NAME_SCORE = 0.25;

/** Returns true for a timetable that came from a link or a file. */
export function canUpdate({ kind, baseline }: Timetable): boolean {
  return kind === 'imported' || baseline !== null;
}

/** Returns the timetables that can be updated, with the best match for `draft` first. */
export function listUpdateTargets({ timetables }: AppData, draft: TimetableDraft): UpdateTarget[] {
  return timetables
    .filter(canUpdate)
    .map((timetable) => {
      const similarity = getSimilarity(timetable.baseline ?? timetable.schedule, draft.schedule);
      const hasSameName = isSameName(timetable.name, draft.name);
      const score = similarity + (hasSameName ? SAME_NAME_SCORE : 0);
      return { timetable, isSimilar: similarity >= MIN_SIMILARITY, hasSameName, score };
    })
    .sort((first, second) => second.score - first.score);
}

/** A user who has just added a timetable is filling it, however much `draft` resembles the term before. */
export function hasLikelyTarget(data: AppData, draft: TimetableDraft): boolean {
  if (findUnfilledTimetable(data)) return false;
  return listUpdateTargets(data, draft).some(({ isSimilar, hasSameName }) => isSimilar || hasSameName);
}
