export const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
export const MAX_TEXT_LENGTH = 1_000_000;
export const MAX_CELL_COUNT = 100_000;
export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 200;

export type TableRow = {
  rowNumber: number;
  /** Trimmed. A merged range has its text in its first cell only, as in a CSV file. */
  cells: string[];
  /** The text of a merged range, at the index of each cell that it covers. */
  mergedCells: (string | undefined)[];
};

export type Table = {
  /** The rows that have text. */
  rows: TableRow[];
  /** False for delimited text, in which a merged range is indistinguishable from empty cells. */
  preservesMerges: boolean;
};

/** Returns the text that a spreadsheet shows at `index`. */
export function getShownText({ cells, mergedCells }: TableRow, index: number): string {
  return cells[index] || mergedCells[index] || '';
}

/** Returns the indexes of the columns that have text, in ascending order. */
export function listColumnIndexes(rows: readonly TableRow[]): number[] {
  const indexes = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, index) => cell && indexes.add(index));
  return [...indexes].sort((first, second) => first - second);
}

export function listDistinctCells(rows: readonly TableRow[], index: number): string[] {
  return [...new Set(rows.map(({ cells }) => cells[index] ?? ''))].filter(Boolean);
}

export function transposeRows(rows: readonly TableRow[]): TableRow[] {
  return listColumnIndexes(rows).map((index) => ({
    rowNumber: index + 1,
    cells: rows.map(({ cells }) => cells[index] ?? ''),
    mergedCells: rows.map(({ mergedCells }) => mergedCells[index]),
  }));
}

/** Gives each empty text the value before it, as for the rows that a merged cell covered. */
export function fillEmptyTexts(texts: readonly string[]): string[] {
  let previousText = '';
  return texts.map((text) => (previousText = text || previousText));
}
