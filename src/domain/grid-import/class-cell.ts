import type { ClockTime } from './clock-time';
import { parseLabel } from './row-label';

/** `times` is the class's own start and end when the cell states them, and is otherwise empty. */
export type ClassCell = { subject: string; location: string; teacher: string; times: ClockTime[] };

const BREAK_PATTERN =
  /^(?:(?:morning|afternoon|short|long|lunch|tea|snack)?(?:break|recess|interval)|lunch)(?:time|hour)?$|^(?:점심|중식|석식|저녁|쉬는|휴식)(?:시간|식사)?$/;
const FREE_PATTERN = /^(?:[\p{Pd}\s.·_/]*|x|n\/a|none|free(?: period)?|no class|공강|없음)$/iu;
const DITTO_PATTERN = /^(?:["〃”″↑↓^]|''|ditto|same as above|\(?cont(?:\.|'d|inued)\)?|상동)$/i;
const TEACHER_PATTERN = /^(?:mrs?|ms|mx|miss|dr|prof(?:essor)?)[. ]|(?:선생님|교수님?)$/i;
const TRAILING_PARENTHESES_PATTERN = /[(（[]([^()（）[\]]+)[)）\]]$/;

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

function parseLines([subject = '', ...details]: readonly string[]): ClassCell {
  const timeLine = details.find((line) => parseTimeRange(line).length > 0);
  const otherLines = details.filter((line) => line !== timeLine);
  return {
    subject,
    location: otherLines.filter((line) => !TEACHER_PATTERN.test(line)).join(', '),
    teacher: otherLines.filter((line) => TEACHER_PATTERN.test(line)).join(', '),
    times: parseTimeRange(timeLine ?? ''),
  };
}

/** The first line is the subject. Its parentheses hold the room unless another line does. */
export function parseClassCell(text: string): ClassCell {
  const [firstLine = '', ...otherLines] = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const details = otherLines.map((line) => line.replace(/^\(([^()]*)\)$/, '$1'));
  const cell = parseLines([firstLine, ...details]);
  return cell.location === '' ? parseLines([...splitParentheses(firstLine), ...details]) : cell;
}
