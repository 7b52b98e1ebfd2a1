import { buildLink } from '@test/support/links';

import { isSpreadsheetText } from '@/domain/import/pasted-text';

test.each([
  [true, 'tab-separated cells', '\tMon\tTue\n1\tMath\tArt'],
  [true, 'comma-separated cells with a room number', 'Time,Mon\r\n9:00-9:50,Math #12'],
  [true, 'semicolon-separated cells', 'Time;Mon\n1;Math'],
  [false, 'a message with commas and a link', `Hello, here it is:\n${buildLink()}`],
  [false, 'one line with a comma', 'Hello, weekglass://import#abc\n'],
])('returns %s for %s', (expected, _, text) => {
  expect(isSpreadsheetText(text)).toBe(expected);
});
