import { isRepeating } from '@/domain/schedule/recurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { ClassSession, Schedule, SessionTime } from '@/domain/schedule/types';
import { getMonday, type IsoDate } from '@/domain/time/date';
import { findMovedSession, findOverride } from '@/domain/timetable/occurrence-edits';
import { findSession, getMovedFrom } from '@/domain/timetable/session-edits';

/** Whether an edit applies to every date of a class or to one. */
export type EditScope = 'usual' | 'date';

/** What the user tapped. `time` is that of a free cell. */
type FormRequest = { sessionId?: string; date: IsoDate; time?: SessionTime; scope?: EditScope };

/** What one editor works on. It is fixed while the editor is open. */
export type FormTarget = {
  schedule: Schedule;
  request: FormRequest;
  /** Undefined for a new class. */
  session: ClassSession | undefined;
  /** The date that scope `date` edits. */
  date: IsoDate;
  /** The one-date class to which `session` was moved from `date`. */
  movedSession?: ClassSession;
  /** The first is the initial scope. */
  scopes: [EditScope, ...EditScope[]];
  /** True when `session` repeats and differs on `date`. */
  canReset: boolean;
};

function createRepeatingTarget(
  schedule: Schedule,
  request: FormRequest,
  session: ClassSession,
  date: IsoDate,
): FormTarget {
  const { occurrences, cancelledOccurrences } = resolveDay(schedule, date);
  const override = findOverride(session, date);
  const movedSession = override?.isCancelled ? findMovedSession(schedule, { sessionId: session.id, date }) : undefined;
  const target = { schedule, request, session, date, movedSession, canReset: override !== undefined };
  const isOnDate = [...occurrences, ...cancelledOccurrences].some(({ sessionId }) => sessionId === session.id);
  if (!isOnDate && !movedSession) return { ...target, scopes: ['usual'] };
  const initialScope = request.scope ?? (override ? 'date' : 'usual');
  return { ...target, scopes: initialScope === 'date' ? ['date', 'usual'] : ['usual', 'date'] };
}

/** A moved class is edited as the occurrence that it replaces, so both of its dates open the same form. */
export function createFormTarget(schedule: Schedule, request: FormRequest): FormTarget {
  const session = request.sessionId === undefined ? undefined : findSession(schedule, request.sessionId);
  const target = { schedule, request, session, date: request.date, canReset: false };
  if (!session) {
    if (request.scope === 'date') return { ...target, scopes: ['date'] };
    return { ...target, scopes: request.time ? ['usual', 'date'] : ['usual'] };
  }
  if (session.recurrence.kind !== 'singleDate') return createRepeatingTarget(schedule, request, session, request.date);

  const movedFrom = getMovedFrom(session);
  const source = movedFrom && findSession(schedule, movedFrom.sessionId);
  return source && isRepeating(source) && findOverride(source, movedFrom.date)?.isCancelled
    ? createRepeatingTarget(schedule, request, source, movedFrom.date)
    : { ...target, date: session.recurrence.date, scopes: ['date'] };
}

/** Returns true when `scope` edits one date of a repeating class. */
export function isOccurrenceEdit({ session }: FormTarget, scope: EditScope): boolean {
  return scope === 'date' && session !== undefined && isRepeating(session);
}

/** Returns `date`, or null when it is in the week from which the editor opened. */
export function getDateToShow({ request }: FormTarget, date: IsoDate): IsoDate | null {
  return getMonday(date) === getMonday(request.date) ? null : date;
}
