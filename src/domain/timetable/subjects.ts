import { CLASS_COLORS } from '@/domain/layout/color';
import type { ClassDetails } from '@/domain/schedule/types';

export const SUBJECT_FIELDS = ['subject', 'location', 'teacher', 'color'] as const;

/** The fields that the classes of one subject usually share. */
export type SubjectDetails = Pick<ClassDetails, (typeof SUBJECT_FIELDS)[number]>;

export type SubjectField = keyof SubjectDetails;

export function normalizeSubject(subject: string): string {
  return subject.trim().toLowerCase();
}

export function isSameSubject(first: string, second: string): boolean {
  return normalizeSubject(first) === normalizeSubject(second);
}

/** Returns each distinct subject with the details of its first session. */
export function listSubjects(sessions: readonly SubjectDetails[]): SubjectDetails[] {
  const subjectsByKey = new Map<string, SubjectDetails>();
  for (const { subject, location, teacher, color } of sessions) {
    const key = normalizeSubject(subject);
    if (!subjectsByKey.has(key)) subjectsByKey.set(key, { subject, location, teacher, color });
  }
  return [...subjectsByKey.values()];
}

/** Returns the subject fields of `edited` that differ from `original`. */
export function getSubjectChanges(original: SubjectDetails, edited: SubjectDetails): Partial<SubjectDetails> {
  const changedFields = SUBJECT_FIELDS.filter((field) => edited[field].trim() !== original[field]);
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Returns the colour for a new subject: the first palette colour that the fewest subjects in `sessions` use. */
export function pickNextColor(sessions: readonly SubjectDetails[]): string {
  const usedColors = listSubjects(sessions).map(({ color }) => color.toUpperCase());
  const countUses = (color: string): number => usedColors.filter((usedColor) => usedColor === color).length;
  return CLASS_COLORS.reduce((leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed));
}
