import { isFreeText } from '@/domain/import/spreadsheet/values/cell-marks';
import { recognizePart } from '@/domain/import/spreadsheet/values/cell-part';
import { countDays } from '@/domain/import/spreadsheet/values/day-heading';
import { mentionsTerm } from '@/domain/import/spreadsheet/values/headings';
import { parseNamedWeeks, parseWeeks } from '@/domain/import/spreadsheet/values/weeks';

import type { ColumnRole, ListColumn } from './class-list';
import { parseDuration } from './duration';
import { type Meeting, parseMeetings } from './meeting';

const SAMPLE_SIZE = 20;
const TIME_ROLES: ColumnRole[] = ['period', 'time', 'end'];
/** In order of precedence, because a heading can mention several terms, as `End time` and `Room/teacher` do. */
const HEADING_ROLES = ['duration', 'weeks', 'end', 'day', 'period', 'time', 'teacher', 'location', 'note'] as const;

function isMostly({ cells }: ListColumn, isAccepted: (cell: string) => unknown): boolean {
  const samples = [...new Set(cells)].slice(0, SAMPLE_SIZE).filter((cell) => !isFreeText(cell));
  return samples.length > 0 && samples.filter(isAccepted).length >= samples.length / 2;
}

function hasMeetings(column: ListColumn, isAccepted: (meeting: Meeting) => unknown = () => true): boolean {
  return isMostly(column, (cell) => parseMeetings(cell, 'period').some(isAccepted));
}

function hasDays(column: ListColumn): boolean {
  return hasMeetings(
    column,
    ({ weekdays, dates, rotationDay }) => weekdays.length + dates.length > 0 || rotationDay !== undefined,
  );
}

/** A name of one or two letters can also be that of a group. */
function hasDayNames(column: ListColumn): boolean {
  return isMostly(column, (cell) => cell.length > 2 && countDays([cell]) > 0);
}

function fitsRole(column: ListColumn, role: (typeof HEADING_ROLES)[number]): boolean {
  if (role === 'location' || role === 'teacher' || role === 'note') return true;
  if (role === 'duration') return isMostly(column, parseDuration);
  if (role === 'weeks') return !mentionsTerm(column.heading, 'day') && isMostly(column, parseWeeks);
  return hasMeetings(column);
}

function findHeadingRole(column: ListColumn): ColumnRole {
  const { heading, isWeekdayColumn } = column;
  if (isWeekdayColumn) return 'day';
  if (mentionsTerm(heading, 'attribute')) return 'unused';
  return HEADING_ROLES.find((role) => mentionsTerm(heading, role) && fitsRole(column, role)) ?? 'unused';
}

/** `Course name` ranks above `Course`, which ranks above `Title`, `Activity` and `Course code`. 0 is no subject. */
function rankSubjectHeading(heading: string): number {
  if (mentionsTerm(heading, 'attribute')) return 0;
  const isSubject = mentionsTerm(heading, 'subject');
  const isActivity = mentionsTerm(heading, 'activity');
  if (mentionsTerm(heading, 'code')) return Number(isSubject || isActivity);
  const isName = mentionsTerm(heading, 'name') && (isActivity || !mentionsTerm(heading, 'group'));
  return Number(isSubject) * 6 + Number(isName) * 3 + Number(isActivity) * 2;
}

/** Returns the unused columns whose heading could name a subject, the likeliest first. */
export function listSubjectCandidates(columns: readonly ListColumn[], roles: readonly ColumnRole[]): ListColumn[] {
  return columns
    .filter(({ heading }, index) => roles[index] === 'unused' && rankSubjectHeading(heading) > 0)
    .sort((first, second) => rankSubjectHeading(second.heading) - rankSubjectHeading(first.heading));
}

/** Returns the role that the heading of each column names, where its cells agree. */
export function recognizeColumnRoles(columns: readonly ListColumn[]): ColumnRole[] {
  const roles = columns.map(findHeadingRole);
  const [subjectColumn] = listSubjectCandidates(columns, roles);
  return roles.map((role, index) => {
    const column = columns[index]!;
    if (column === subjectColumn) return 'subject';
    return role === 'unused' && mentionsTerm(column.heading, 'group') && !hasDayNames(column) ? 'group' : role;
  });
}

/** Finds a second period or start column, which leaves open which one gives the time of a class. Returns -1 for none. */
export function findCompetingIndex(roles: readonly ColumnRole[]): number {
  return roles.findIndex((role, index) => (role === 'period' || role === 'time') && roles.indexOf(role) < index);
}

function findContentRoles(column: ListColumn): ColumnRole[] {
  // `R1` is more likely a room than the first period on Thursday.
  if (isMostly(column, (cell) => /^[^p\d]/i.test(cell) && recognizePart(cell).role === 'location')) return ['location'];
  if (hasDays(column)) return ['day'];
  if (hasMeetings(column, ({ times }) => times.some(({ isBareNumber }) => !isBareNumber))) return ['time', 'end'];
  if (isMostly(column, parseNamedWeeks)) return ['weeks'];
  if (isMostly(column, (cell) => /^\d+$/.test(cell))) return [];
  return hasMeetings(column, ({ span }) => span) ? ['period'] : ['subject'];
}

/** Adds the roles that the cells suggest to `recognizedRoles`. The user has to confirm the result. */
export function suggestColumnRoles(
  columns: readonly ListColumn[],
  recognizedRoles: readonly ColumnRole[],
): ColumnRole[] {
  const roles = [...recognizedRoles];
  for (const [index, column] of columns.entries()) {
    if (roles[index] === 'unused')
      roles[index] = findContentRoles(column).find((role) => !roles.includes(role)) ?? 'unused';
  }
  // The times from a competing column onwards are probably a second table, such as the bell times.
  const competingIndex = findCompetingIndex(roles);
  return roles.map((role, index) =>
    competingIndex >= 0 && index >= competingIndex && TIME_ROLES.includes(role) ? 'unused' : role,
  );
}
