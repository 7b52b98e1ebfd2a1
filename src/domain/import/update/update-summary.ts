import isEqual from 'fast-deep-equal';

import type { ClassSession, DayOverride, DaysOff, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';
import { listAddedDaysOff, mergeSchedules } from '@/domain/timetable/merge/merge-schedules';
import type { MergeVersions } from '@/domain/timetable/merge/three-way-merge';
import { findOverride } from '@/domain/timetable/occurrence-edits';
import { findSession } from '@/domain/timetable/session-edits';
import { TERM_BOUNDS } from '@/domain/timetable/term-edits';

import { type ChangeRow, describePlacement, listSessionChanges } from './session-changes';
import { keepRemovals, type UpdatePlan } from './update-plan';

export type AdditionRow = { kind: 'session' | 'text' | 'daysOff' | 'dates'; title: string; description?: string };

/** Returns a class or days off as a row: `Piano`, `Tue 17:00`. */
export function describeItem(
  item: { session: ClassSession } | { daysOff: DaysOff },
  schedule: Schedule,
  localizer: Localizer,
): AdditionRow {
  if ('daysOff' in item) {
    const title = item.daysOff.name || localizer.translate('update.daysOff');
    return { kind: 'daysOff', title, description: localizer.formatDateRange(item.daysOff) };
  }
  const { subject, teacher, note } = item.session;
  const { dayText, timeText } = describePlacement(item.session, schedule, localizer);
  return { kind: 'session', title: subject, description: joinText([`${dayText} ${timeText}`, teacher, note]) };
}

function createRow(status: ChangeRow['status'], title: string, text = '', previousText = ''): ChangeRow {
  return { status, dayText: '', timeText: '', title, previousText, text, color: null };
}

function listDifferingOverrideDates(before: Schedule, after: Schedule): IsoDate[] {
  const isMissingFrom = (schedule: Schedule) => (override: DayOverride) =>
    !schedule.dayOverrides.some((other) => isEqual(override, other));
  const overrides = [
    ...before.dayOverrides.filter(isMissingFrom(after)),
    ...after.dayOverrides.filter(isMissingFrom(before)),
  ];
  return [...new Set(overrides.map(({ date }) => date))].sort();
}

function listCalendarChanges(before: Schedule, after: Schedule, localizer: Localizer): ChangeRow[] {
  const { translate, formatDate } = localizer;
  const describeBound = (date: IsoDate | null): string => (date ? formatDate(date, 'short') : '');
  const listDaysOffRows = (status: ChangeRow['status'], daysOff: DaysOff[]): ChangeRow[] =>
    daysOff.map((range) =>
      createRow(status, range.name || translate('update.daysOff'), localizer.formatDateRange(range)),
    );
  return [
    ...TERM_BOUNDS.filter((bound) => before.term[bound] !== after.term[bound]).map((bound) =>
      createRow(
        'changed',
        translate(`update.${bound}`),
        describeBound(after.term[bound]),
        describeBound(before.term[bound]),
      ),
    ),
    ...(['rotation', 'bellSchedules'] as const)
      .filter((field) => !isEqual(before[field], after[field]))
      .map((field) => createRow('changed', translate(`update.${field}`))),
    ...listDaysOffRows('added', listAddedDaysOff(after.daysOff, before.daysOff)),
    ...listDaysOffRows('removed', listAddedDaysOff(before.daysOff, after.daysOff)),
    ...listDifferingOverrideDates(before, after).map((date) =>
      createRow('changed', formatDate(date, 'short'), translate('update.changedDay')),
    ),
  ];
}

/** Returns what the receiver has added since `baseline`, and what `merged` still has. */
function listAdditions(
  { baseline, current, incoming }: MergeVersions<Schedule>,
  merged: Schedule,
  localizer: Localizer,
): AdditionRow[] {
  const { translate } = localizer;
  const pairs = merged.sessions.map((session) => ({ session, received: findSession(incoming, session.id) }));
  const countTexts = (field: 'note' | 'teacher'): number =>
    new Set(
      pairs
        .filter(({ session, received }) => received && session[field] && session[field] !== received[field])
        .map(({ session }) => session[field]),
    ).size;
  const overrideCount = pairs.flatMap(({ session, received }) =>
    session.overrides.filter((override) => received && !isEqual(override, findOverride(received, override.date))),
  ).length;
  const describeCount = (name: 'note' | 'teacher' | 'datedChange', count: number): string =>
    count > 0 ? translate(`update.${name}Count`, { count }) : '';

  const rows: AdditionRow[] = [
    ...pairs.filter(({ received }) => !received).map((pair) => describeItem(pair, merged, localizer)),
    {
      kind: 'text',
      title: joinText(
        [describeCount('note', countTexts('note')), describeCount('teacher', countTexts('teacher'))],
        translate('update.and'),
      ),
    },
    {
      kind: 'dates',
      title: describeCount('datedChange', overrideCount + listDifferingOverrideDates(incoming, merged).length),
    },
    ...listAddedDaysOff(current.daysOff, baseline.daysOff).map((daysOff) =>
      describeItem({ daysOff }, merged, localizer),
    ),
  ];
  return rows.filter(({ title }) => title !== '');
}

/** Returns what the update changes, and what the receiver added. `plan.removals` are in neither list. */
export function summarizeUpdate(
  plan: UpdatePlan,
  today: IsoDate,
  localizer: Localizer,
): { changes: ChangeRow[]; additions: AdditionRow[] } {
  const { current, timetable, name } = plan;
  const mergedWithRemovals = mergeSchedules(keepRemovals(plan, plan.removals));
  return {
    changes: [
      ...(name === timetable.name
        ? []
        : [createRow('changed', localizer.translate('timetables.name'), name, timetable.name)]),
      ...listSessionChanges(current, mergedWithRemovals, today, localizer),
      ...listCalendarChanges(current, mergedWithRemovals, localizer),
    ],
    additions: listAdditions(plan, mergeSchedules(plan), localizer),
  };
}
