import { groupByKey } from '@/domain/common/group-by-key';
import { type Entry, joinParts, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, ExamplePart, Resolution } from '@/domain/import/spreadsheet/questions';
import { type CellPart, createPart, type PartRole } from '@/domain/import/spreadsheet/values/cell-part';
import { joinText } from '@/domain/text/join-text';

/** The unknown parts of rarer shapes are left out. */
const MAX_EXAMPLE_COUNT = 6;

/** Cells have the same shape when they have as many parts, with brackets at the same positions. */
function getShape(parts: readonly CellPart[]): string {
  return parts.map(({ writtenText }) => (/^[(（[{【]/.test(writtenText) ? '(' : '_')).join('');
}

function getPartKey(parts: readonly CellPart[], index: number): string {
  return `${getShape(parts)} ${index}`;
}

/** Each position at which a cell has an unknown part shows one, taken from the cell that has the most. */
function createExample(cells: readonly CellPart[][]): ExamplePart[] {
  const countUnknown = (parts: readonly CellPart[]): number => parts.filter(({ role }) => role === null).length;
  const sortedCells = [...cells].sort((first, second) => countUnknown(second) - countUnknown(first));
  return sortedCells[0]!.map((part, index, parts) => {
    const unknownParts = sortedCells.map((cell) => cell[index]!).filter(({ role }) => role === null);
    const otherTexts = [...new Set(unknownParts.map(({ text }) => text))].slice(1);
    return { ...(unknownParts[0] ?? part), key: getPartKey(parts, index), otherTexts };
  });
}

/** A part that is another class starts a new entry, which takes the parts after it. */
function applyRoles(entry: Entry, partRoles: Record<string, PartRole>): Entry[] {
  const classes: CellPart[][] = [[]];
  for (const [index, part] of entry.parts.entries()) {
    const role = part.role ?? partRoles[getPartKey(entry.parts, index)] ?? 'unused';
    if (role === 'class') classes.push([createPart(part.text, 'subject')]);
    else classes.at(-1)!.push({ ...part, role });
  }
  return classes.map((parts) => ({ ...entry, parts }));
}

/** Asks once what the parts are that are not plainly a room or a teacher. Every resulting entry has a subject. */
export function resolveParts(content: TableContent, { partRoles }: Answers): Resolution<TableContent> {
  const unknownCells = content.entries
    .map(({ parts }) => parts)
    .filter((parts) => parts.some(({ role }) => role === null));
  if (unknownCells.length > 0 && !partRoles) {
    const shapes = [...groupByKey(unknownCells, getShape).values()].sort(
      (first, second) => second.length - first.length,
    );
    return {
      status: 'asking',
      question: { kind: 'parts', examples: shapes.slice(0, MAX_EXAMPLE_COUNT).map(createExample) },
    };
  }

  const entries = partRoles ? content.entries.flatMap((entry) => applyRoles(entry, partRoles)) : content.entries;
  const hasSubject = ({ parts }: Entry): boolean => parts.some(({ role }) => role === 'subject');
  const unusedTexts = entries.map((entry) =>
    hasSubject(entry) ? joinParts(entry.parts, 'unused') : joinText(entry.parts.map(({ text }) => text)),
  );
  const value = {
    ...content,
    entries: entries.filter(hasSubject),
    unusedTexts: [...content.unusedTexts, ...unusedTexts],
  };
  return value.entries.length > 0 ? { status: 'resolved', value } : { status: 'failed', error: { code: 'noClasses' } };
}
