import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { buildWorkbook } from '@test/support/workbook-files';

import { MAX_INFLATED_BYTES } from '@/domain/import/spreadsheet/table/table';
import { openWorkbook, readWorksheet } from '@/domain/import/spreadsheet/table/workbook';

import { importTable } from './import-table';

const HEADER = ['Time', 'Mon', 'Tue'];
const ROWS = [HEADER, ['9:00-9:50', 'Art', 'Math'], ['10:00-10:50', '', '']];

// As on a phone, hucre inflates in JavaScript and decodes with the polyfill.
Object.assign(globalThis, { TextDecoder, DecompressionStream: undefined, ReadableStream: undefined });

async function importSheet(sheet) {
  const [{ table }] = (await openWorkbook(buildWorkbook(sheet))).value;
  return importTable(table, { continuedSlotCounts: undefined });
}

/** Overwrites the inflated size of the last entry in the archive's directory. */
function declareSize(bytes, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  return Uint8Array.from(buffer);
}

describe('a merged cell', () => {
  test('fills each of its periods, while an empty cell stays free', async () => {
    const { classes } = await importSheet({ rows: ROWS, merges: ['B2:B3'] });

    expect(classes).toEqual(['Mon 09:00–09:50 Art', 'Mon 10:00–10:50 Art', 'Tue 09:00–09:50 Math']);
  });

  test('fills each of its weekdays', async () => {
    const { classes } = await importSheet({ rows: [HEADER, ['8:40-9:00', 'Assembly']], merges: ['B2:C2'] });

    expect(classes).toEqual(['Mon 08:40–09:00 Assembly', 'Tue 08:40–09:00 Assembly']);
  });

  test('fills its periods when the weekdays run down the side', async () => {
    const rows = [['', '9:00-9:50', '10:00-10:50'], ['Mon', 'Art'], ['Tue']];

    expect((await importSheet({ rows, merges: ['B2:C2'] })).classes).toHaveLength(2);
  });

  test('that covers the rest of the sheet fills only the table', async () => {
    const rows = [HEADER, ['9:00-9:50', 'Art']];

    expect((await importSheet({ rows, merges: ['B2:XFD1048576'] })).classes).toHaveLength(2);
  });
});

test('reads times and dates that are stored as numbers', async () => {
  const rows = [
    ['Subject', 'Date', 'Start', 'End'],
    ['Art', 46448, 0.375, 0.4097222],
  ];

  expect((await importSheet({ rows })).classes).toEqual(['Tue 09:00–09:50 Art']);
});

test('lists a value in the last cell of the sheet as unused', async () => {
  expect((await importSheet({ rows: ROWS, distantCells: { XFD1048576: 'stray' } })).unusedTexts).toEqual(['stray']);
});

test('offers neither hidden nor empty sheets', async () => {
  const bytes = buildWorkbook({ state: 'hidden', rows: ROWS }, { name: 'Spring', rows: ROWS }, {});

  expect((await openWorkbook(bytes)).value).toMatchObject([{ name: 'Spring' }]);
});

test('reads a later sheet when it is chosen', async () => {
  const bytes = buildWorkbook({}, {}, {}, { rows: ROWS });
  const [{ index }] = (await openWorkbook(bytes)).value;

  expect(importTable(await readWorksheet(bytes, index)).classes).toHaveLength(2);
});

test('refuses a workbook without text', async () => {
  expect((await openWorkbook(buildWorkbook({}))).error).toEqual({ code: 'empty' });
});

describe('the inflated size', () => {
  const LARGE_SHEET = { rows: [['x'.repeat(MAX_INFLATED_BYTES / 2)]] };
  const LARGE_WORKBOOK = buildWorkbook(LARGE_SHEET, LARGE_SHEET);

  test('is limited over all sheets', async () => {
    expect((await openWorkbook(LARGE_WORKBOOK)).error).toEqual({ code: 'inflatedTooLarge' });
  });

  test('is limited when the archive declares none', async () => {
    expect((await openWorkbook(declareSize(LARGE_WORKBOOK, 0))).error).toEqual({ code: 'inflatedTooLarge' });
  });

  test('must not exceed what the archive declares', async () => {
    expect((await openWorkbook(declareSize(buildWorkbook({ rows: ROWS }), 100))).error).toEqual({ code: 'damaged' });
  });
});
