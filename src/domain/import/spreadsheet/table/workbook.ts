import type { UnzipFileInfo } from 'fflate';
import { readXlsx } from 'hucre/xlsx';

import type { Result } from '@/domain/common/result';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { listZipEntries } from '@/domain/import/zip-entries';

import { MAX_INFLATED_BYTES, type Table } from './table';
import { convertWorksheet } from './worksheet-table';

/** `index` counts the visible sheets. `table` is undefined for a sheet that has not been read. */
export type Worksheet = { index: number; name: string; table?: Result<Table, SpreadsheetError> };

const MAX_DEFLATE_RATIO = 1032;
/** Older versions of Excel create three sheets, of which two usually stay empty. */
const INITIAL_SHEET_INDEXES = [0, 1, 2];

/** hucre stops inflating an entry at its declared size, unless that is 0. */
function getMaxInflatedSize({ size, originalSize }: UnzipFileInfo): number {
  return originalSize === 0 ? size * MAX_DEFLATE_RATIO : Math.max(size, originalSize);
}

/** Returns every visible sheet, with a table for those at the ascending `indexes`. */
async function readSheets(
  bytes: Uint8Array,
  indexes: readonly number[],
): Promise<Result<Worksheet[], SpreadsheetError>> {
  // hucre's own limit applies to each entry, and not to their sum.
  const inflatedSize = (listZipEntries(bytes) ?? []).reduce((sum, entry) => sum + getMaxInflatedSize(entry), 0);
  if (inflatedSize > MAX_INFLATED_BYTES) return { ok: false, error: { code: 'inflatedTooLarge' } };

  const names: string[] = [];
  const workbook = await readXlsx(bytes, {
    sparse: true,
    maxDecompressedBytes: MAX_INFLATED_BYTES,
    sheets({ name, hidden, veryHidden }) {
      if (hidden || veryHidden) return false;
      names.push(name);
      return indexes.includes(names.length - 1);
    },
  }).catch(() => null);
  if (!workbook) return { ok: false, error: { code: 'damaged' } };

  const tables = workbook.sheets.map(convertWorksheet);
  return { ok: true, value: names.map((name, index) => ({ index, name, table: tables[indexes.indexOf(index)] })) };
}

/** Reads the first sheets of an .xlsx file, and lists at least one sheet. Hidden and empty sheets are left out. */
export async function openWorkbook(bytes: Uint8Array): Promise<Result<Worksheet[], SpreadsheetError>> {
  const result = await readSheets(bytes, INITIAL_SHEET_INDEXES);
  if (!result.ok) return result;
  const worksheets = result.value.filter(({ table }) => !table?.ok || table.value.rows.length > 0);
  return worksheets.length > 0 ? { ok: true, value: worksheets } : { ok: false, error: { code: 'empty' } };
}

export async function readWorksheet(bytes: Uint8Array, index: number): Promise<Result<Table, SpreadsheetError>> {
  const result = await readSheets(bytes, [index]);
  return result.ok ? result.value[index]!.table! : result;
}
