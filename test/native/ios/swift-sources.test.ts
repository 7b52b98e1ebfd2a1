import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/ui/theme/tokens';

import { APP_NAME, EXTENSION_NAME, listFiles } from './files';
import { findNodes, parseSwift } from './swift-parser';

/** The parser recovers from a missing token by inserting an empty node instead of an `ERROR` node. */
function listErrorLines(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

test.each(listFiles([APP_NAME, EXTENSION_NAME, 'Shared'], /\.swift$/))('%s has no syntax error', (file) => {
  expect(listErrorLines(parseSwift(file))).toEqual([]);
});

test('the widget bundle lists the widget of each file in Widgets/', () => {
  const bundle = parseSwift(`${EXTENSION_NAME}/WeekglassWidgetBundle.swift`);
  const calls = findNodes(bundle, 'call_expression').map((call) => call.text());
  const files = listFiles([`${EXTENSION_NAME}/Widgets`], /\.swift$/);

  expect(calls.sort()).toEqual(files.map((file) => `${path.basename(file, '.swift')}()`));
});

test('the widget kinds, by which iOS identifies placed widgets, are unchanged', () => {
  const kinds = listFiles([`${EXTENSION_NAME}/Widgets`], /\.swift$/)
    .map((file) => parseSwift(file).find({ rule: { kind: 'value_argument', regex: '^kind:' } }))
    .map((argument) => JSON.parse(argument.field('value').text()));

  expect(kinds).toEqual(['ClassClock', 'ClassCount', 'DaySchedule', 'DepartureBoard', 'NextClass', 'ThisWeek', 'TodayTimeline']);
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette has the colours of the theme tokens', (name, tokens) => {
  const palette = parseSwift(`${EXTENSION_NAME}/Views/Palette.swift`).find({
    rule: { kind: 'property_declaration', regex: `^static let ${name} ` },
  });
  const colors = findNodes(palette, 'value_arguments')[0]
    .children()
    .filter((node) => node.is('value_argument'))
    .map((argument) => [argument.field('name').text(), findNodes(argument, 'line_str_text')[0].text()]);

  expect(colors).not.toEqual([]);
  expect(tokens).toMatchObject(Object.fromEntries(colors));
});
