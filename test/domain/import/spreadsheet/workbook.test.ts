import { buildWorkbook } from '@test/support/workbook-files';

import { MAX_INFLATED_BYTES } from '@/domain/import/spreadsheet/table/table';
import { openWorkbook } from '@/domain/import/spreadsheet/workbook/workbook';

import { importTable } from './import-table';

const HEADER = ['Time', 'Mon', 'Tue'];
const ROWS = [HEADER, ['9:00-9:50', 'Art', 'Math'], ['10:00-10:50', '', '']];

function importSheet(sheet) {
  const [worksheet] = openWorkbook(buildWorkbook(sheet)).value;
  return importTable(worksheet.readTable(), { continuedSlotCounts: undefined });
}

/** Overwrites the inflated size of the last entry in its header and in the archive's directory. */
function declareSize(bytes, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x03\x04') + 22);
  return Uint8Array.from(buffer);
}

describe('a merged cell', () => {
  test('fills each of its periods, while an empty cell stays free', () => {
    const { classes } = importSheet({ rows: ROWS, merges: ['B2:B3'] });

    expect(classes).toEqual(['Mon 09:00–09:50 Art', 'Mon 10:00–10:50 Art', 'Tue 09:00–09:50 Math']);
  });

  test('fills each of its weekdays', () => {
    const { classes } = importSheet({ rows: [HEADER, ['8:40-9:00', 'Assembly']], merges: ['B2:C2'] });

    expect(classes).toEqual(['Mon 08:40–09:00 Assembly', 'Tue 08:40–09:00 Assembly']);
  });

  test('fills its periods when the weekdays run down the side', () => {
    const rows = [['', '9:00-9:50', '10:00-10:50'], ['Mon', 'Art'], ['Tue']];

    expect(importSheet({ rows, merges: ['B2:C2'] }).classes).toHaveLength(2);
  });

  test('that covers the rest of the sheet fills only the table', () => {
    const rows = [HEADER, ['9:00-9:50', 'Art']];

    expect(importSheet({ rows, merges: ['B2:XFD1048576'] }).classes).toHaveLength(2);
  });
});

test('reads times and dates that are stored as numbers', () => {
  const rows = [
    ['Subject', 'Date', 'Start', 'End'],
    ['Art', 46448, 0.375, 0.4097222],
  ];

  expect(importSheet({ rows }).classes).toEqual(['Tue 09:00–09:50 Art']);
});

test('lists a value in the last cell of the sheet as unused', () => {
  expect(importSheet({ rows: ROWS, distantCells: { XFD1048576: 'stray' } }).unusedTexts).toEqual(['stray']);
});

test('offers neither hidden nor empty sheets', () => {
  const bytes = buildWorkbook({ state: 'hidden', rows: ROWS }, { name: 'Spring', rows: ROWS }, {});

  expect(openWorkbook(bytes).value).toMatchObject([{ name: 'Spring' }]);
});

test('refuses a workbook without text', () => {
  expect(openWorkbook(buildWorkbook({})).error).toEqual({ code: 'empty' });
});

describe('the inflated size', () => {
  const LARGE_SHEET = { rows: [['x'.repeat(MAX_INFLATED_BYTES / 2)]] };
  const LARGE_WORKBOOK = buildWorkbook(LARGE_SHEET, LARGE_SHEET);

  test('is limited over all sheets', () => {
    expect(openWorkbook(LARGE_WORKBOOK).error).toEqual({ code: 'inflatedTooLarge' });
  });

  test.each([0, 100])('is limited when the archive declares %i bytes', (size) => {
    expect(openWorkbook(declareSize(LARGE_WORKBOOK, size)).error).toEqual({ code: 'inflatedTooLarge' });
  });
});

test('refuses a sheet with malformed XML as damaged', () => {
  expect(importSheet({ rows: [['<b>']] }).error).toEqual({ code: 'damaged' });
});

describe('the text of a cell', () => {
  const readCell = (cell, sharedStrings) =>
    openWorkbook(buildWorkbook({ rows: [[cell]], sharedStrings })).value[0].readTable().value.rows[0].cells[0];

  test.each([
    ['<r><t>Art </t></r><r><t>&amp; design</t></r>', 'Art & design'],
    ['<t>美術</t><rPh><t>ビジュツ</t></rPh>', '美術'],
    ['<t>Art_x000D_&#10;&#127912;</t>', 'Art\n🎨'],
    ['<x:t>Art</x:t>', 'Art'],
  ])('is read from the shared string %s', (xml, expected) => {
    expect(readCell({ attributes: 't="s"', content: 1 }, `<si><t/></si><si>${xml}</si>`)).toBe(expected);
  });

  test.each([
    ['a date with a time', 2, 46448.375, '2027-03-02 09:00'],
    ['a number with a quoted suffix', 3, 4, '4'],
    ['two decimals', 4, 9.3, '9.30'],
  ])('follows the number format for %s', (_, styleIndex, content, expected) => {
    expect(readCell({ attributes: `s="${styleIndex}"`, content })).toBe(expected);
  });
});
