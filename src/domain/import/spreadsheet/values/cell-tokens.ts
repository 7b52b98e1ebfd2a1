import { type CellPart, recognizePart } from './cell-part';
import type { ClockTime } from './clock-time';
import { findFieldTerm } from './headings';
import { parseTimeRange } from './time-label';
import { parseNamedWeeks, type Weeks } from './weeks';

/** A token with `times` or `weeks` says when its class is. Any other is a part of its text. */
export type CellToken = CellPart & { times?: ClockTime[]; weeks?: Weeks };

const TIME = String.raw`\d\d?[:h]\d\d(?: ?[ap]m)?`;
const TIME_RANGE = `${TIME} ?[-–~] ?${TIME}`;
const LEADING_OR_TRAILING_RANGE_PATTERN = new RegExp(`^(${TIME_RANGE}):? |,? (${TIME_RANGE})$`, 'i');
/** Matches two spaces, or before a separator, unless that is within parentheses. */
const SEGMENT_BOUNDARY_PATTERN = /(?: (?=[·•|/@] )| {2}(?=\S)|(?=◇))(?![^()]{0,60}\))/;
const BEFORE_TEACHER_PATTERN = /(?:[,;:]| -)? (?=(?:Mrs?|Ms|Dr|Prof)\.? [A-Z](?![^()]{0,60}\)))/;
const SEPARATOR_PATTERN = /^(?:[·•|/@] |◇)/;
/** A single digit or a Roman numeral in brackets is the level of a subject. */
const TRAILING_BRACKETS_PATTERN = /[(（[{【](?!(?:\d|I+|[一二三四])[)）])([^()（）[\]{}【】]+)[)）\]}】]$/;
const MAX_BRACKET_COUNT = 4;

function createToken(text: string, writtenText = text): CellToken {
  const times = parseTimeRange(text);
  const part = recognizePart(text);
  return {
    ...part,
    writtenText: part.role === 'subject' ? part.text : writtenText,
    times: times.length > 0 ? times : undefined,
    weeks: parseNamedWeeks(text),
  };
}

function isRecognized({ role, times, weeks }: CellToken): boolean {
  return role !== null || times !== undefined || weeks !== undefined;
}

/** `(Smith, B12)` has two tokens, and `(SQL, Oracle)` has one. */
function tokenizeBrackets(content: string, writtenText: string): CellToken[] {
  const token = createToken(content.trim(), writtenText);
  const itemTokens = content.split(/[,/，]/).map((item) => createToken(item.trim(), `(${item.trim()})`));
  return !isRecognized(token) && itemTokens.some(isRecognized) ? itemTokens : [token];
}

function tokenizePhrase(phrase: string, bracketCount = 0): CellToken[] {
  const token = createToken(phrase.replace(SEPARATOR_PATTERN, '').trim(), phrase);
  const match = TRAILING_BRACKETS_PATTERN.exec(phrase);
  if (!match || token.weeks || bracketCount === MAX_BRACKET_COUNT) return [token];
  return [
    ...tokenizePhrase(phrase.slice(0, match.index).trim().replace(/,$/, ''), bracketCount + 1),
    ...tokenizeBrackets(match[1]!, match[0]),
  ];
}

function tokenizeSegment(segment: string): CellToken[] {
  const [, prefix = '', rest = ''] = /^(?:[·•|/] )?(\([^()]{1,30}\)|[^:：)\]]{1,20}[:：)\]])(.+)$/.exec(segment) ?? [];
  const prefixToken = createToken(prefix);
  if ((prefixToken.weeks ?? prefixToken.times) && !parseNamedWeeks(segment))
    return [prefixToken, ...tokenizeSegment(rest.trim())];
  const phrases = parseTimeRange(segment).length > 0 ? [segment] : segment.split(LEADING_OR_TRAILING_RANGE_PATTERN);
  return phrases.filter(Boolean).flatMap((phrase) => tokenizePhrase(phrase.trim()));
}

/** Keeps the teacher of `Maths - Dr Lee` out of the subject, which is sent in links. */
function splitBeforeTeacher(segment: string): string[] {
  const match = BEFORE_TEACHER_PATTERN.exec(segment);
  if (!match || recognizePart(segment.replace(SEPARATOR_PATTERN, '')).role === 'teacher') return [segment];
  return [segment.slice(0, match.index), segment.slice(match.index + match[0].length)];
}

/** Starts a line at each label, as in `Maths, Room: 12`. After two spaces any word with a colon is a label. */
function breakBeforeLabels(text: string): string {
  return text.replace(
    /(?:[,;]| [·•|/])?( {1,2})(?=([^\s\d:：]{1,12})[:：])/g,
    (match: string, spaces: string, label: string) => (spaces.length > 1 || findFieldTerm(label) ? '\n' : match),
  );
}

/** Splits `text` at line breaks, separators, labels, trailing brackets, and a leading week or time range. */
export function tokenizeCell(text: string): CellToken[] {
  return breakBeforeLabels(text)
    .split('\n')
    .flatMap((line) => line.split(SEGMENT_BOUNDARY_PATTERN))
    .flatMap((segment) => splitBeforeTeacher(segment.trim()))
    .flatMap(tokenizeSegment)
    .filter((token) => /[^\s\p{Pd}]/u.test(token.text));
}
