import { type CellPart, createPart, isRoomCode } from './cell-part';
import { type CellToken, tokenizeCell } from './cell-tokens';
import type { ClockTime } from './clock-time';
import type { Weeks } from './weeks';

/** `times` is the class's own start and end, when the cell states them. */
export type CellClass = { parts: CellPart[]; times?: ClockTime[]; weeks?: Weeks };

const MAX_PART_COUNT = 6;
/** An empty line, or a line of dashes. */
const PARAGRAPH_BOUNDARY_PATTERN = /\n[ \t-]*\n/;

/** Returns `t` for times, `w` for weeks, `d` for a room or teacher, and `s` for text that can be a subject. */
function getTokenKind({ role, times, weeks }: CellToken): string {
  if (times) return 't';
  if (weeks) return 'w';
  return role === 'location' || role === 'teacher' ? 'd' : 's';
}

/** Splits `kinds` where each class has its own weeks or times, or where a subject and its details repeat. */
function splitKinds(kinds: string): string[] {
  const marker = [...'wt'].find((kind) => kinds.indexOf(kind) !== kinds.lastIndexOf(kind));
  if (!marker) return /^(sd+)\1+$/.test(kinds) ? kinds.split(/(?=s)/) : [kinds];
  const pattern = kinds.startsWith(marker)
    ? `${marker}[^${marker}]*`
    : `[^${marker}]*${marker}(?:[^${marker}]*$|[^s]*)`;
  const classKinds = kinds.match(new RegExp(/^(.+?)\1+$/.exec(kinds)?.[1] ?? pattern, 'g')) ?? [];
  return classKinds.every((kind) => /[sd]/.test(kind)) ? classKinds : [kinds];
}

function splitClasses(tokens: readonly CellToken[]): CellToken[][] {
  const remainingTokens = [...tokens];
  return splitKinds(tokens.map(getTokenKind).join('')).map((kinds) => remainingTokens.splice(0, kinds.length));
}

/** The first part is the subject. Where it could be a room, or where several parts could, the user decides. */
function assignRoles([first, ...details]: readonly CellPart[]): CellPart[] {
  if (!first) return [];
  const isSubjectUncertain =
    first.role !== null && first.role !== 'subject' && details.some(({ role }) => role === null);
  const roomCodeCount = details.filter(({ text }) => isRoomCode(text)).length;
  const parts: CellPart[] = [
    { ...first, role: isSubjectUncertain ? null : 'subject' },
    ...details.map((part) => (roomCodeCount > 1 && isRoomCode(part.text) ? { ...part, role: null } : part)),
  ];
  if (parts.length <= MAX_PART_COUNT) return parts;
  const excessText = parts
    .slice(MAX_PART_COUNT)
    .map(({ writtenText }) => writtenText)
    .join(' ');
  return [...parts.slice(0, MAX_PART_COUNT), createPart(excessText, 'unused')];
}

function createClass(tokens: readonly CellToken[]): CellClass {
  const timeToken = tokens.find(({ times }) => times);
  const weekToken = tokens.find(({ weeks }) => weeks);
  const parts = tokens
    .filter((token) => token !== timeToken && token !== weekToken)
    .map(({ text, writtenText, role }) => ({ text, writtenText, role }));
  if (parts.length === 0) return { parts: tokens.map(({ text }) => createPart(text, 'unused')) };
  return { parts: assignRoles(parts), times: timeToken?.times, weeks: weekToken?.weeks };
}

/** Returns the classes in one cell of a grid. Every piece of `text` ends up in a part, the times or the weeks. */
export function parseClassCell(text: string): CellClass[] {
  const paragraphs = text
    .split(PARAGRAPH_BOUNDARY_PATTERN)
    .map(tokenizeCell)
    .filter((tokens) => tokens.length > 0);
  const tokenLists = paragraphs.every((tokens) => tokens.length > 1) ? paragraphs : [paragraphs.flat()];
  return tokenLists.flatMap(splitClasses).map(createClass);
}
