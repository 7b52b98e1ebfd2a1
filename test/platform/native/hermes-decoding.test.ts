import { Buffer } from 'node:buffer';

import { buildWorkbook } from '@test/support/workbook-files';

// With the globals of Hermes, @exodus/bytes selects decoders that neither Node nor a browser runs.
Object.assign(globalThis, { Buffer: undefined, TextDecoder: undefined, HermesInternal: {} });
require('@/platform/native/polyfills');
const { fromBase64 } = require('@exodus/bytes/base64.js');
const { decodeFile } = require('@/domain/import/decode-file');
const { openWorkbook } = require('@/domain/import/spreadsheet/workbook/workbook');

/** Long enough for the decoders and the inflater to work in chunks. */
const SUBJECTS = Array.from({ length: 3000 }, (_, index) => `Frühling ${index * 7919} 수학 🧪`);
const TEXT = SUBJECTS.join('\n');

function decodePickedFile(bytes) {
  return decodeFile('timetable', fromBase64(Buffer.from(bytes).toString('base64')));
}

test.each(['utf8', 'utf16le'])('decodes %s text after its byte-order mark', (encoding) => {
  expect(decodePickedFile(Buffer.from(`\uFEFF${TEXT}`, encoding)).value.text).toBe(TEXT);
});

test('refuses text that is not UTF-8', () => {
  expect(decodePickedFile(Buffer.from('Frühling', 'latin1')).error).toBe('legacyEncoding');
});

test('joins a calendar line that is folded within a character', () => {
  const bytes = Buffer.from('BEGIN:VCALENDAR\r\nNAME:Fr\xC3\r\n \xBChling', 'latin1');

  expect(decodePickedFile(bytes).value.text).toContain('Frühling');
});

test('reads the cells of a workbook', () => {
  const { workbookBase64 } = decodePickedFile(buildWorkbook({ rows: SUBJECTS.map((subject) => [subject]) })).value;

  const table = openWorkbook(fromBase64(workbookBase64)).value[0].readTable().value;

  expect(table.rows.map(({ cells }) => cells[0])).toEqual(SUBJECTS);
});
