import isEqual from 'fast-deep-equal';

import { compareSlots, describeSessionDay } from '@/domain/import/session-slot';
import { getCourseDates, getRotationWeeks } from '@/domain/schedule/recurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { getUsualRange, resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, OccurrenceOverride, Schedule } from '@/domain/schedule/types';
import { getSessionRange } from '@/domain/schedule/usual-times';
import { describeCourseDates } from '@/domain/text/course-text';
import { joinDifferingParts, joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getRotationSymbol } from '@/domain/text/rotation-text';
import type { IsoDate } from '@/domain/time/date';
import { findOverride } from '@/domain/timetable/occurrence-edits';

/** One row of the list of differences. `previousText` is struck through before `text`. */
export type ChangeRow = {
  status: 'added' | 'changed' | 'removed';
  dayText: string;
  timeText: string;
  title: string;
  previousText: string;
  text: string;
  /** Null for a change that is not of a class. */
  color: string | null;
};

/** `slot` orders the rows. It has a clock time, because the two schedules can have different periods. */
type SessionChange = ChangeRow & { slot: ClassSession };

/** Returns `Mon` and `09:00`, where the day can also be `Mon A`, `Day 3` or `11 March`. */
export function describePlacement(
  session: ClassSession,
  schedule: Schedule,
  localizer: Localizer,
): Pick<ChangeRow, 'dayText' | 'timeText'> {
  const { recurrence } = session;
  const letters = getRotationWeeks(recurrence)?.map((index) => getRotationSymbol(schedule, index));
  return {
    dayText: joinText([describeSessionDay(schedule, recurrence, 'dayShortMonth', localizer), letters?.join('/')], ' '),
    timeText: localizer.formatTime(getSessionRange(schedule, session).startMin),
  };
}

function describeOverride(
  override: OccurrenceOverride,
  schedule: Schedule,
  { translate, formatTimeRange }: Localizer,
): string {
  const { isCancelled, isTest, subject, location, teacher, note, time } = override;
  if (isCancelled) return translate('update.cancelled');
  const timeText =
    time &&
    formatTimeRange(resolveTime(time, resolveDay(schedule, override.date).periods)[0] ?? getUsualRange(schedule, time));
  return joinText([isTest ? translate('update.test') : null, subject, timeText, location, teacher, note]);
}

/** Returns the classes that differ between `before` and `after` in the order of the week, then the dates from `today`. */
export function listSessionChanges(
  before: Schedule,
  after: Schedule,
  today: IsoDate,
  localizer: Localizer,
): ChangeRow[] {
  function createRow(status: ChangeRow['status'], session: ClassSession, schedule: Schedule): SessionChange {
    const { subject: title, location: text, color } = session;
    const slot: ClassSession = { ...session, time: { ...getSessionRange(schedule, session), kind: 'clock' } };
    return { status, ...describePlacement(session, schedule, localizer), title, previousText: '', text, color, slot };
  }

  function listUsualChanges(previous: ClassSession, session: ClassSession): SessionChange[] {
    if (isEqual({ ...previous, overrides: [] }, { ...session, overrides: [] })) return [];
    const listParts = (version: ClassSession, schedule: Schedule): string[] => [
      describePlacement(version, schedule, localizer).dayText,
      localizer.formatTimeRange(getSessionRange(schedule, version)),
      describeCourseDates(getCourseDates(version.recurrence), schedule.term, today, localizer),
      version.location,
      version.teacher,
    ];
    const [previousParts, parts] = [listParts(previous, before), listParts(session, after)];
    const previousText = joinDifferingParts(previousParts, parts);
    const text = joinDifferingParts(parts, previousParts);
    if (previousText || text) return [{ ...createRow('changed', session, after), previousText, text }];
    // The same time can be written as periods or as a clock time, which is no change.
    if (isEqual({ ...previous, overrides: [], time: null }, { ...session, overrides: [], time: null })) return [];
    return [{ ...createRow('changed', session, after), text: localizer.translate('update.otherDetails') }];
  }

  function listDatedChanges(previous: ClassSession, session: ClassSession): SessionChange[] {
    const dates = [...new Set([...previous.overrides, ...session.overrides].map(({ date }) => date))];
    return dates.flatMap((date) => {
      const [previousOverride, override] = [findOverride(previous, date), findOverride(session, date)];
      const previousText = previousOverride ? describeOverride(previousOverride, before, localizer) : '';
      const text = override ? describeOverride(override, after, localizer) : localizer.translate('update.asUsual');
      const datedSession: ClassSession = { ...session, recurrence: { kind: 'singleDate', date } };
      return previousText === text ? [] : { ...createRow('changed', datedSession, after), previousText, text };
    });
  }

  const previousSessions = new Map(before.sessions.map((session) => [session.id, session]));
  const remainingIds = new Set(after.sessions.map(({ id }) => id));
  const changes = [
    ...before.sessions
      .filter(({ id }) => !remainingIds.has(id))
      .map((session) => createRow('removed', session, before)),
    ...after.sessions.flatMap((session) => {
      const previous = previousSessions.get(session.id);
      if (!previous) return createRow('added', session, after);
      return [...listUsualChanges(previous, session), ...listDatedChanges(previous, session)];
    }),
  ];
  return changes
    .filter(({ slot: { recurrence } }) => recurrence.kind !== 'singleDate' || recurrence.date >= today)
    .sort((first, second) => compareSlots(after, first.slot, second.slot));
}
