import type { IsoDate } from '@/domain/time/date';

import { formatNumber, type NumberFormat } from './number-formats';
import { walkXml } from './walk-xml';

/** Both count from 0. */
type CellPosition = { row: number; column: number };
export type TextCell = CellPosition & { text: string };
export type MergedRange = { first: CellPosition; last: CellPosition };
export type WorksheetCells = { cells: TextCell[]; mergedRanges: MergedRange[] };

/** The parts of a workbook to which its cells refer. */
export type WorkbookContext = { sharedStrings: string[]; numberFormats: NumberFormat[]; epochDate: IsoDate };

const LETTER_COUNT = 26;
const BEFORE_LETTER_A = 'A'.charCodeAt(0) - 1;

function parsePosition(reference: string): CellPosition {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(reference) ?? [];
  if (!letters) throw new RangeError(`reference must be like B2, received ${reference}`);
  const columnNumber = [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - BEFORE_LETTER_A,
    0,
  );
  return { row: Number(digits) - 1, column: columnNumber - 1 };
}

/** Collects the runs of a string as its elements close. The text of an `rPh` is the reading of a Japanese run. */
function collectRun(runs: string[], elementName: string, text: string): void {
  if (elementName === 't')
    runs.push(text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))));
  if (elementName === 'rPh') runs.pop();
}

export function parseSharedStrings(xml: string): string[] {
  const strings: string[] = [];
  const runs: string[] = [];
  walkXml(xml, {
    onClose(name, text) {
      collectRun(runs, name, text);
      if (name === 'si') strings.push(runs.splice(0).join(''));
    },
  });
  return strings;
}

/** `attributes` are those of the cell: `t` is its type and `s` its style index. A formula has its last result as `value`. */
function formatValue(value: string, attributes: Record<string, string>, context: WorkbookContext): string {
  const { t: type = 'n', s: styleIndex } = attributes;
  if (value === '') return '';
  if (type === 's') return context.sharedStrings[Number(value)] ?? '';
  if (type === 'b') return String(value === '1');
  if (type !== 'n') return value;
  return formatNumber(Number(value), context.numberFormats[Number(styleIndex)] ?? 'general', context.epochDate);
}

/** Returns the cells that have text. A row or cell without a reference follows the previous one. */
export function parseWorksheet(xml: string, context: WorkbookContext): WorksheetCells {
  const cells: TextCell[] = [];
  const mergedRanges: MergedRange[] = [];
  const runs: string[] = [];
  let position: CellPosition = { row: -1, column: -1 };
  let cellAttributes: Record<string, string> = {};

  walkXml(xml, {
    onOpen(name, getAttributes) {
      if (name === 'c') {
        cellAttributes = getAttributes();
        position = cellAttributes.r ? parsePosition(cellAttributes.r) : { ...position, column: position.column + 1 };
      } else if (name === 'row') {
        const { r: rowNumber } = getAttributes();
        position = { row: rowNumber ? Number(rowNumber) - 1 : position.row + 1, column: -1 };
      } else if (name === 'mergeCell') {
        const [first, last] = (getAttributes().ref ?? '').split(':').map(parsePosition);
        if (first && last) mergedRanges.push({ first, last });
      }
    },
    onClose(name, content) {
      collectRun(runs, name, content);
      if (name === 'v') runs.push(formatValue(content, cellAttributes, context));
      if (name === 'c' && runs.length > 0) cells.push({ ...position, text: runs.splice(0).join('') });
    },
  });
  return { cells, mergedRanges };
}
