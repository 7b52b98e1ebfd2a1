import { buildArchive, buildWorkbook } from '@test/support/workbook-files';

import { decodeFile } from '@/domain/import/decode-file';

const COMPOUND_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const decodeBytes = (bytes, fileName = 'term') => decodeFile(fileName, Uint8Array.from(bytes));

test.each([
  ['UTF-8', Buffer.from('수학 \uFFFD')],
  ['UTF-8 with a byte-order mark', Buffer.from('\uFEFF수학 \uFFFD')],
  ['UTF-16LE', Buffer.from('\uFEFF수학 \uFFFD', 'utf16le')],
  ['UTF-16BE', Buffer.from('\uFEFF수학 \uFFFD', 'utf16le').swap16()],
])('decodes %s', (_, bytes) => {
  expect(decodeBytes(bytes).value).toEqual({ fileName: 'term', text: '수학 \uFFFD' });
});

test('restores a character that a calendar folds between its bytes', () => {
  const bytes = Buffer.from('BEGIN:VCALENDAR\r\nSUMMARY:\xC3\r\n \x9Cbung', 'latin1');

  expect(decodeBytes(bytes).value.text).toBe('BEGIN:VCALENDAR\r\nSUMMARY:Übung');
});

test('passes a workbook on as a string', () => {
  const bytes = buildWorkbook({});

  expect(decodeBytes(bytes).value.workbookBase64).toBe(Buffer.from(bytes).toString('base64'));
});

test.each([
  ['cp949.csv', 'legacyEncoding', [0xbc, 0xf6, 0xc7, 0xd0]],
  ['latin-1.csv', 'legacyEncoding', Buffer.from('Français', 'latin1')],
  ['term.xls', 'oldWorkbook', COMPOUND_HEADER],
  ['term.xlsb', 'oldWorkbook', buildArchive({ 'xl/workbook.bin': '' })],
  ['locked.xlsx', 'encrypted', [...COMPOUND_HEADER, ...Buffer.from('EncryptedPackage', 'utf16le')]],
  ['term.hwp', 'document', COMPOUND_HEADER],
  ['term.docx', 'document', buildArchive({ 'word/document.xml': '' })],
  ['term.numbers', 'numbers', buildArchive({ 'Index/Document.iwa': '' })],
  ['term.ods', 'openDocument', buildArchive({ 'content.xml': '' })],
  ['term.zip', 'archive', buildArchive({ 'term.ics': '' })],
  ['truncated.xlsx', 'damaged', buildWorkbook({}).slice(0, 200)],
  ['term.pdf', 'pdf', Buffer.from('%PDF-1.7')],
  ['term.png', 'image', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['term.heic', 'image', Buffer.from('\0\0\0\x18ftypheic')],
  ['zeroed.csv', 'unknownFormat', Buffer.from('Math\0\0\0Music')],
])('refuses %s as %s', (fileName, expected, bytes) => {
  expect(decodeBytes(bytes, fileName).error).toBe(expected);
});
