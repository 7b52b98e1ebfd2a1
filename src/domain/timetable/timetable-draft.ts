import * as z from 'zod';

import { hasOverlap } from '@/domain/schedule/overlap';
import { getTimetable, listSessions } from '@/domain/schedule/schedule';

import type { AppData } from './app-data';
import { MAX_SESSION_COUNT } from './limits';
import { type SessionDraft, sessionDraftSchema, type Timetable, timetableSchema } from './schemas';

export const timetableDraftSchema = timetableSchema
  .pick({ name: true, periods: true, weekRotation: true, excludedDateRanges: true })
  .extend({ sessions: z.array(sessionDraftSchema).max(MAX_SESSION_COUNT) })
  .refine((draft) => !hasOverlap(draft.sessions), 'sessions must not overlap')
  .refine(
    (draft) => draft.weekRotation !== null || draft.sessions.every((session) => session.rotationWeek === null),
    'rotationWeek must be null when weekRotation is null',
  );

/** A timetable with its classes before it is stored: the result of a link, a file or a duplicate. */
export type TimetableDraft = z.infer<typeof timetableDraftSchema>;

/** An entry of an imported file that is missing from the draft, or is in it with shortened text. */
export type ImportNotice =
  | {
      reason:
        | 'happensOnce'
        | 'allDay'
        | 'cancelled'
        | 'tooLong'
        | 'tooShort'
        | 'pastMidnight'
        | 'notWeekly'
        | 'otherTerm'
        | 'unreadable'
        | 'textShortened';
      title: string;
    }
  | { reason: 'overlap'; session: SessionDraft };

export function createEmptyDraft(name: string): TimetableDraft {
  return { name, periods: [], weekRotation: null, excludedDateRanges: [], sessions: [] };
}

export function createDuplicateDraft(data: AppData, timetableId: string, name: string): TimetableDraft {
  const { periods, weekRotation, excludedDateRanges } = getTimetable(data, timetableId);
  return { name, periods, weekRotation, excludedDateRanges, sessions: listSessions(data, timetableId) };
}

/** The schema removes the identifiers and fixes the key order, so equal timetables give equal text. */
export function serializeContent(data: AppData, { id, name, label }: Timetable): string {
  return JSON.stringify([label, timetableDraftSchema.safeParse(createDuplicateDraft(data, id, name)).data]);
}
