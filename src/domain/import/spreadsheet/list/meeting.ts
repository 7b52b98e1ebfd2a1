import { type CellPart, createPart, recognizePart } from '@/domain/import/spreadsheet/values/cell-part';
import { parseRotationDay } from '@/domain/import/spreadsheet/values/day-heading';
import { foldText } from '@/domain/import/spreadsheet/values/fold-text';
import { type BareNumberUnit, parseTimeLabel, type TimeLabel } from '@/domain/import/spreadsheet/values/time-label';
import { parseWeekdayWord } from '@/domain/import/spreadsheet/values/weekday-names';
import { parseNamedWeeks, type Weeks } from '@/domain/import/spreadsheet/values/weeks';
import { extractDates, type WrittenDate } from '@/domain/import/spreadsheet/values/written-date';
import { type Weekday, WEEKDAYS } from '@/domain/time/date';

/** What one or several cells of a list say about when a class meets. `parts` is other text, such as its room. */
export type Meeting = TimeLabel & {
  weekdays: Weekday[];
  rotationDay?: number;
  dates: WrittenDate[];
  weeks?: Weeks;
  parts: CellPart[];
};

export const EMPTY_MEETING: Meeting = { weekdays: [], dates: [], times: [], words: [], parts: [] };

/** Separates the meetings in one cell, and their rooms in another. */
export const ITEM_SEPARATOR_PATTERN = /[\n;]+/;

const MAX_LINE_LENGTH = 200;
const DAY_WORD_PATTERN =
  /(?:星期|礼拜|[周週])[一二三四五六日天]|^[一二三四五六]$|[月火水木金土日](?:曜日?)?|[월화수목금토일](?:요일)?|\b[a-z]+/g;
const BRACKETS_PATTERN = /\{[^{}]+\}|\[[^[\]]+\]|[(（][^()（）]+[)）]/g;
const EDGE_PUNCTUATION_PATTERN = /^(?:[\s.,;:/&+·、()[\]-]|and\b|und\b|et\b|y\b)+|[\s,;/()[\]-]+$/g;

/** Of several values, a whole range wins. Otherwise the first two are the start and the end. */
function selectRange<Value>(lists: readonly Value[][]): Value[] {
  return lists.find(({ length }) => length >= 2) ?? lists.flat().slice(0, 2);
}

/** Combines the columns or segments of one meeting. A start must precede its end in `meetings`. */
export function mergeMeetings(meetings: readonly Meeting[]): Meeting {
  const spans = meetings.flatMap(({ span }) => span ?? []);
  return {
    weekdays: [...new Set(meetings.flatMap(({ weekdays }) => weekdays))],
    rotationDay: meetings.find(({ rotationDay }) => rotationDay !== undefined)?.rotationDay,
    dates: selectRange(meetings.map(({ dates }) => dates)),
    times: selectRange(meetings.map(({ times }) => times)),
    span: spans[0] && { first: spans[0].first, last: Math.max(...spans.map(({ last }) => last)) },
    weeks: meetings.find(({ weeks }) => weeks)?.weeks,
    words: meetings.flatMap(({ words }) => words),
    parts: meetings.flatMap(({ parts }) => parts),
  };
}

/** Splits the folded `text` into runs of weekdays, each with the text of its time: `mon wed 9:00, fri 10:00` has two. */
function splitAtWeekdays(text: string): { weekdays: Weekday[]; timeText: string }[] {
  const runs = [{ weekdays: [] as Weekday[], timeText: '' }];
  let endIndex = 0;
  const matches = [...text.matchAll(DAY_WORD_PATTERN)].filter(([word]) => parseWeekdayWord(word).length > 0);
  for (const { 0: word, index } of matches) {
    const run = runs.at(-1)!;
    const weekdays = parseWeekdayWord(word);
    const gap = text.slice(endIndex, index);
    const isRange = matches.length === 2 && run.weekdays.length === 1 && /^\.? ?(?:-|to|bis|au?) ?$/.test(gap);
    endIndex = index + word.length;
    if (!isRange) run.timeText += gap;
    if (isRange)
      run.weekdays.push(...WEEKDAYS.filter((weekday) => weekday > run.weekdays[0]! && weekday < weekdays[0]!));
    if (run.weekdays.length > 0 && /\d/.test(gap)) runs.push({ weekdays, timeText: '' });
    else run.weekdays.push(...weekdays);
  }
  runs.at(-1)!.timeText += text.slice(endIndex);
  return runs;
}

/** Returns no meetings when `text` is not made of days, dates, times and periods. */
function parseDaysAndTimes(text: string, bareNumberUnit: BareNumberUnit): Meeting[] {
  // The letters of `a.m.` must not be read as Monday.
  const { dates, remainder } = extractDates(foldText(text).replace(/([ap])\. ?m\b\.?/g, '$1m'));
  const rotationDay = parseRotationDay(remainder);
  if (rotationDay !== undefined) return [{ ...EMPTY_MEETING, dates, rotationDay }];
  const meetings = splitAtWeekdays(remainder).map(({ weekdays, timeText }) => {
    const label = parseTimeLabel(timeText.replace(EDGE_PUNCTUATION_PATTERN, ''), bareNumberUnit);
    return label && (label.words.length === 0 || label.times.length > 0)
      ? { ...EMPTY_MEETING, ...label, weekdays, dates }
      : null;
  });
  return meetings.every((meeting) => meeting !== null) ? meetings : [];
}

/** Workday writes `dates | days | times | room`. */
function parseSegments(segments: readonly string[]): Meeting {
  return mergeMeetings(
    segments.map((segment, index) => {
      const followsTime = segments.slice(0, index).some((previousSegment) => /\d:\d/.test(previousSegment));
      const [meeting] = followsTime ? [] : parseDaysAndTimes(segment, 'hour');
      return (
        meeting ?? {
          ...EMPTY_MEETING,
          parts: [createPart(segment, /\d/.test(segment) ? 'location' : recognizePart(segment).role)],
        }
      );
    }),
  );
}

function parseLine(line: string, bareNumberUnit: BareNumberUnit): Meeting[] {
  if (line.length > MAX_LINE_LENGTH) return [];
  if (line.includes('|'))
    return [
      parseSegments(
        line
          .split('|')
          .map((segment) => segment.trim())
          .filter(Boolean),
      ),
    ];

  const remarks: Meeting[] = [];
  const text = line.replace(BRACKETS_PATTERN, (match) => {
    const content = match.slice(1, -1);
    const weeks = parseNamedWeeks(content);
    // In `월1,2(301)` the number is a room, and not 3:01.
    if (!weeks && !/\d{3}/.test(content) && parseDaysAndTimes(content, bareNumberUnit).length > 0) return match;
    remarks.push({ ...EMPTY_MEETING, weeks, parts: weeks ? [] : [recognizePart(content)] });
    return ' ';
  });
  const meetings = parseDaysAndTimes(text, bareNumberUnit);
  const hasRemarkEach = remarks.length === meetings.length;
  return meetings.map((meeting, index) => mergeMeetings([meeting, ...(hasRemarkEach ? [remarks[index]!] : remarks)]));
}

/** Parses a cell such as `Mon`, `03/15/2027`, `9:00`, `MWF 9:00-9:50` or `월1,2 수3`. Returns none if a line is unreadable. */
export function parseMeetings(cell: string, bareNumberUnit: BareNumberUnit): Meeting[] {
  // `Mon; Wed 9:00` is one meeting.
  const lines = cell.split(/^\D*;/.test(cell) ? '\n' : ITEM_SEPARATOR_PATTERN).filter((line) => line.trim() !== '');
  const meetingsByLine = lines.map((line) => parseLine(line, bareNumberUnit));
  return meetingsByLine.some(({ length }) => length === 0) ? [] : meetingsByLine.flat();
}
