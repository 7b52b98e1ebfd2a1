import type { ClockTime } from './clock-time';
import { parseLabel } from './row-label';

/** `times` is the class's own start and end when the cell states them, and is otherwise empty. */
export type ClassCell = { subject: string; location: string; teacher: string; times: ClockTime[] };

const BREAK_PATTERN =
  /^(?:(?:morning|afternoon|short|long|lunch|tea|snack)?(?:break|recess|interval)|lunch)(?:time|hour)?$|^(?:점심|중식|석식|저녁|쉬는|휴식)(?:시간|식사)?$/;
/** A formula shows `0` for an empty cell, and `#N/A` for a failed lookup. */
const FREE_PATTERN = /^(?:[\p{Pd}\p{Cf}\s.·_/]*|x|0|#?n\/a|none|free(?: period)?|no class|공강|없음)$/iu;
const DITTO_PATTERN = /^(?:["〃”″↑↓^]|''|ditto|same as above|\(?cont(?:\.|'d|inued)\)?|상동)$/i;
const TEACHER_PATTERN = /^(?:mrs?|ms|mx|miss|dr|prof(?:essor)?)[. ]|(?:선생님|교수님?)$/i;
const TRAILING_PARENTHESES_PATTERN = /[(（[]([^()（）[\]]+)[)）\]]$/;
const TIME = String.raw`\d\d?:\d\d(?: ?[ap]m)?`;
const TIME_RANGE = `${TIME} ?[-–~] ?${TIME}`;
const LEADING_OR_TRAILING_RANGE_PATTERN = new RegExp(`^(${TIME_RANGE}) |(?:,? | ?[(])(${TIME_RANGE})[)]?$`, 'i');

/** Returns true for text such as `Lunch`, `— BREAK —` or `점 심 시 간`. */
export function isBreakText(text: string): boolean {
  return BREAK_PATTERN.test(text.toLowerCase().replace(/\d\s*(?:[ap]m|min(?:ute)?s?|분)|\P{L}/gu, ''));
}

export function isLunchText(text: string): boolean {
  return /lunch|점심|중식/i.test(text.replace(/\s/g, ''));
}

export function isFreeText(text: string): boolean {
  return FREE_PATTERN.test(text);
}

/** Returns true for a mark that repeats the cell above. */
export function isDittoText(text: string): boolean {
  return DITTO_PATTERN.test(text);
}

function parseTimeRange(text: string): ClockTime[] {
  // Without a colon, `301-302` is more likely a room.
  const label = text.includes(':') ? parseLabel(text, 'hour') : null;
  return label?.times.length === 2 && label.words.length === 0 ? label.times : [];
}

function splitParentheses(line: string): string[] {
  const match = TRAILING_PARENTHESES_PATTERN.exec(line);
  return match?.[1] && match.index > 0 ? [line.slice(0, match.index), match[1]] : [line];
}

function splitTimeRange(line: string): string[] {
  return parseTimeRange(line).length > 0 ? [line] : line.split(LEADING_OR_TRAILING_RANGE_PATTERN).filter(Boolean);
}

function parseLines(lines: readonly string[]): ClassCell {
  const timeLine = lines.find((line) => parseTimeRange(line).length > 0);
  const [subject = '', ...otherLines] = lines.filter((line) => line !== timeLine);
  const details = otherLines.map((line) => line.replace(/^\(([^()]*)\)$/, '$1'));
  return {
    subject,
    location: details.filter((line) => !TEACHER_PATTERN.test(line)).join(', '),
    teacher: details.filter((line) => TEACHER_PATTERN.test(line)).join(', '),
    times: parseTimeRange(timeLine ?? ''),
  };
}

/** The first line that is not a time range is the subject. Its parentheses hold the room unless another line does. */
export function parseClassCell(text: string): ClassCell {
  const lines = text.split('\n').flatMap((line) => splitTimeRange(line.trim()));
  const cell = parseLines(lines);
  if (cell.location !== '') return cell;
  return parseLines(lines.flatMap((line) => (line === cell.subject ? splitParentheses(line) : line)));
}
