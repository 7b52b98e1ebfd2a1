import { groupByKey } from '@/domain/common/group-by-key';
import { memoize } from '@/domain/common/memoize';
import type { ClassDetails, SessionDraft } from '@/domain/schedule/types';
import { replaceLoneSurrogates } from '@/domain/text/surrogates';
import type { IsoDate } from '@/domain/time/date';
import { createTimeRange, getEndMin, isEndingByMidnight, type TimeRange } from '@/domain/time/minutes';
import {
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_TEACHER_LENGTH,
  MIN_DURATION_MIN,
} from '@/domain/timetable/limits';
import { classDetailsSchema } from '@/domain/timetable/schemas';

import { normalizeLine, normalizeText, shortenText } from './import-text';
import type { AddNotice } from './notice-list';
import { shortenLocation } from './shorten-location';

/** The classes of one subject or group. Series with one `choiceId` are parallel groups, and it is the default's `id`. */
export type ClassSeries = { id: string; choiceId: string };

/** A class as a file states it. Its text may be too long, and its time may be invalid or taken. */
export type ClassCandidate = Pick<SessionDraft, 'subject' | 'recurrence' | 'time'> &
  Partial<SessionDraft> & {
    /** Tells apart two classes of a Weekglass export that are otherwise identical. */
    exportedClassId?: string;
    series?: ClassSeries;
  };

type ClassText = Omit<ClassDetails, 'color'>;
type TextField = keyof ClassText;
type CleanText = { text: string; fullText: string };

/** The parts of a long class meet at a multiple of this from its start. */
const SPLIT_STEP_MIN = 5;
const SUBJECT_ENDING_PATTERN = / .{1,12}$/;

function cleanField(field: TextField, rawText: string): CleanText {
  const fullText = replaceLoneSurrogates(field === 'note' ? normalizeText(rawText).trim() : normalizeLine(rawText));
  if (field === 'location') return { text: shortenLocation(fullText, MAX_LOCATION_LENGTH), fullText };
  const maxLength = { subject: MAX_SUBJECT_LENGTH, teacher: MAX_TEACHER_LENGTH, note: MAX_NOTE_LENGTH }[field];
  return { text: shortenText(fullText, maxLength), fullText };
}

/** Keeps the last words of a long subject whose start is that of another, as in `Fundamentals of… Lecture 1`. */
function createSubjectCleaner(classes: readonly Pick<ClassText, 'subject'>[]): (rawText: string) => CleanText {
  const cleanSubject = memoize((rawText: string) => cleanField('subject', rawText));
  const longSubjects = classes.map(({ subject }) => subject).filter(({ length }) => length > MAX_SUBJECT_LENGTH);
  const subjectsByText = groupByKey([...new Set(longSubjects)].map(cleanSubject), ({ text }) => text);
  return (rawText) => {
    const { text, fullText } = cleanSubject(rawText);
    const isAmbiguous = subjectsByText.get(text)?.some((other) => other.fullText !== fullText);
    const ending = isAmbiguous && SUBJECT_ENDING_PATTERN.exec(fullText)?.[0];
    return { text: ending ? shortenText(fullText, MAX_SUBJECT_LENGTH - ending.length) + ending : text, fullText };
  };
}

/** Returns a function that fits the text of one of `classes` to the limits, and reports each text that it shortens. */
export function createTextCleaner(
  classes: readonly Pick<ClassText, 'subject'>[],
  addNotice: AddNotice,
): (fields: Partial<ClassText>, date?: IsoDate) => ClassText {
  // A file repeats a few texts thousands of times.
  const getFieldCleaner = memoize((field: TextField) =>
    memoize(field === 'subject' ? createSubjectCleaner(classes) : (rawText: string) => cleanField(field, rawText)),
  );
  return (fields, date) => {
    function getText(field: TextField): string {
      const { text, fullText } = getFieldCleaner(field)(fields[field] ?? '');
      if (text !== fullText) addNotice('textShortened', fullText, date);
      return text;
    }
    return {
      subject: getText('subject'),
      location: getText('location'),
      teacher: getText('teacher'),
      note: getText('note'),
    };
  };
}

/** Returns undefined unless `color` is valid for a class. */
export function parseColor(color: string | undefined): string | undefined {
  return color ? classDetailsSchema.shape.color.safeParse(color).data : undefined;
}

/** Returns why `range` cannot become one or more classes, or null when it can. */
export function findTimeProblem(range: TimeRange): 'unreadable' | 'tooShort' | 'pastMidnight' | null {
  if (![range.startMin, range.durationMin].every((value) => Number.isInteger(value) && value >= 0)) return 'unreadable';
  if (range.durationMin < MIN_DURATION_MIN) return 'tooShort';
  return isEndingByMidnight(range) ? null : 'pastMidnight';
}

/** Returns `range` as the fewest consecutive ranges, of about equal length, that are within `MAX_DURATION_MIN`. */
export function splitLongRange(range: TimeRange): TimeRange[] {
  const partCount = Math.ceil(range.durationMin / MAX_DURATION_MIN);
  const partMin = Math.ceil(range.durationMin / partCount / SPLIT_STEP_MIN) * SPLIT_STEP_MIN;
  return Array.from({ length: partCount }, (_, index) => {
    const startMin = range.startMin + index * partMin;
    return createTimeRange(startMin, Math.min(startMin + partMin, getEndMin(range)));
  });
}
