import { groupByKey } from '@/domain/common/group-by-key';
import type { Result } from '@/domain/common/result';
import {
  type Entry,
  getEntryDayKey,
  getFirstPeriodNumber,
  type Slot,
  type TableContent,
} from '@/domain/import/spreadsheet/entry';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { isBreakText } from '@/domain/import/spreadsheet/values/cell-marks';
import { createPart } from '@/domain/import/spreadsheet/values/cell-part';
import { resolveSlot, uses24HourClock } from '@/domain/import/spreadsheet/values/label-slot';
import { hasPeriodOrTime } from '@/domain/import/spreadsheet/values/time-label';
import { namesEveryWeek, parseWeeks } from '@/domain/import/spreadsheet/values/weeks';
import { joinText } from '@/domain/text/join-text';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import type { ClassList, ColumnRole } from './class-list';
import { parseDuration } from './duration';
import { ITEM_SEPARATOR_PATTERN, type Meeting } from './meeting';
import { listRowFields, type RowFields } from './row-fields';
import { createMeetingReader, hasDay } from './row-meetings';

const SAMPLE_ROW_COUNT = 30;
const FIELD_ROLES = ['subject', 'location', 'teacher', 'note'] as const;

/** Returns what the first rows of `list` lack when its columns have `roles`. */
export function findMissingRole(list: ClassList, roles: readonly ColumnRole[]): 'subject' | 'day' | 'time' | null {
  if (!roles.includes('subject')) return 'subject';
  const readMeetings = createMeetingReader(list, roles);
  const meetings = list.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((_, index) => readMeetings(index))
    .filter(hasDay);
  if (meetings.length === 0) return 'day';
  return meetings.some(hasPeriodOrTime) ? null : 'time';
}

function createEntries(meeting: Meeting, slot: Slot, fields: RowFields): Entry[] {
  // The room of a single meeting replaces that of its row.
  const rowParts = FIELD_ROLES.filter(
    (role) => fields[role] !== '' && !meeting.parts.some((part) => part.role === role),
  );
  const entry: Entry = {
    parts: [...rowParts.map((role) => createPart(fields[role], role)), ...meeting.parts],
    slot,
    writtenDates: meeting.dates,
    weeks: meeting.weeks ?? (fields.weeks === '' ? undefined : parseWeeks(fields.weeks)),
    group: fields.group,
    emptySlots: [],
  };
  if (meeting.weekdays.length === 0) return [{ ...entry, rotationDay: meeting.rotationDay }];
  return meeting.weekdays.map((weekday) => ({ ...entry, weekday }));
}

/** In a student's own list each course has its own section, and they do not meet at the same time. */
function removeCompatibleGroups(entries: Entry[]): Entry[] {
  const entriesByTime = groupByKey(
    entries,
    (entry) => `${getEntryDayKey(entry)} ${entry.slot.startMin ?? entry.slot.span?.first}`,
  );
  const hasClash = [...entriesByTime.values()].some(([first, ...others]) =>
    others.some(({ group }) => group !== first.group),
  );
  return hasClash ? entries : entries.map((entry) => ({ ...entry, group: '' }));
}

/** Finds a row that an unquoted delimiter has shifted. */
function findExtraCell({ header, rows }: ClassList): SpreadsheetError | null {
  const longRows = rows.filter(({ cells }) => header && cells.slice(header.cells.length).some(Boolean));
  const [row] = longRows;
  return row && longRows.length < rows.length
    ? { code: 'extraCell', rowNumber: row.rowNumber, value: row.cells.filter(Boolean).at(-1)! }
    : null;
}

/** Reads one class per row. A row without a subject, a day or a valid time becomes unused text. */
export function readList(list: ClassList, roles: readonly ColumnRole[]): Result<TableContent, SpreadsheetError> {
  const error = findExtraCell(list);
  if (error) return { ok: false, error };

  const readMeetings = createMeetingReader(list, roles);
  const meetingsByRow = list.rows.map((_, index) => readMeetings(index));
  const is24HourClock = uses24HourClock(meetingsByRow.flat());
  const maxPeriodNumber = getFirstPeriodNumber(meetingsByRow.flat()) + MAX_PERIOD_COUNT - 1;
  const fieldsByRow = listRowFields(list, roles);
  const rowEntries: Entry[] = [];
  const unusedTexts = [...list.titles];

  function findSlot(meeting: Meeting, durationMin: number | undefined): Slot | null {
    if (!hasDay(meeting)) return null;
    const slot = resolveSlot(meeting, is24HourClock);
    if (slot.startMin === undefined) return slot.span && slot.span.last <= maxPeriodNumber ? slot : null;
    const endMin = slot.endMin ?? (durationMin === undefined ? undefined : slot.startMin + durationMin);
    return endMin === undefined || endMin > slot.startMin ? { ...slot, endMin } : null;
  }

  for (const [rowIndex, meetings] of meetingsByRow.entries()) {
    const fields = fieldsByRow[rowIndex]!;
    const { subject } = fields;
    const { cells } = list.rows[rowIndex]!;
    if (subject === '' ? cells.some(isBreakText) : isBreakText(subject)) continue;
    const slots = meetings.map((meeting) =>
      subject === '' ? null : findSlot(meeting, parseDuration(fields.duration)),
    );
    const locations = fields.location.split(ITEM_SEPARATOR_PATTERN);
    for (const [index, slot] of slots.entries()) {
      const location = locations.length === slots.length ? locations[index]! : fields.location;
      if (slot) rowEntries.push(...createEntries(meetings[index]!, slot, { ...fields, location }));
    }

    const areWeeksRead = namesEveryWeek(fields.weeks) || parseWeeks(fields.weeks);
    const isRead =
      areWeeksRead && slots.length > 0 && slots.every(Boolean) && meetings.every(({ words }) => words.length === 0);
    if (!isRead) unusedTexts.push(joinText(cells));
  }
  if (rowEntries.length === 0) return { ok: false, error: { code: 'noClasses' } };

  const entries = removeCompatibleGroups(rowEntries);
  const unusedRoles: ColumnRole[] = entries === rowEntries ? ['unused'] : ['unused', 'group'];
  const unusedColumns = list.columns.filter((_, index) => unusedRoles.includes(roles[index]!));
  unusedTexts.push(...unusedColumns.map(({ heading, cells }) => joinText([heading, ...new Set(cells)])));
  return {
    ok: true,
    value: { entries, slots: entries.map(({ slot }) => slot).filter(({ span }) => span), unusedTexts },
  };
}
