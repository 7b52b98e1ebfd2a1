import { parseGrid } from '@/domain/import/spreadsheet/parse-grid';
import {
  applyDuration,
  applyPeriodSetup,
  createGridSetup,
  findMissingInput,
  suggestDuration,
} from '@/domain/import/spreadsheet/row-times';
import { createDefaultSetup } from '@/domain/timetable/periods/period-setup';

import { importGrid } from './import-grid';

/** Each row has a different class on Monday. */
const buildLines = (labels) => [',Mon,Tue', ...labels.map((label, index) => `"${label}",Class${index}`)];
const parseLabels = (labels) => parseGrid(buildLines(labels).join('\n')).value;
const listTimes = (labels, completeGrid) =>
  importGrid(buildLines(labels), completeGrid).classes?.map((text) => text.split(' ')[1]);
const applyDefaultPeriods = (grid) => applyPeriodSetup(grid, createGridSetup(grid));
const applySuggestedDuration = (grid) => applyDuration(grid, suggestDuration(grid));

describe('time ranges', () => {
  test.each([
    '9:00 - 9:50',
    '9.00–9.50',
    '0900-0950',
    '900-950',
    '9:00:00—9:50:00',
    '9h00-9h50',
    '9am-9:50am',
    '9 - 9:50',
    '9:00 A.M. to 9:50 A.M.',
    '9:00 AM 9:50 AM',
    'AM 9:00 ~ AM 9:50',
    '09:00\n09:50',
    '０９：００～０９：５０',
    '9시~9시 50분',
    '오전 9시부터 9시 50분까지',
    '1교시 (09:00~09:50)',
    'Period 1\n9:00-9:50',
    'Period 1 - 9:00-9:50',
    'P1 0900-0950',
    '1 (9:00-9:50)',
    '1. 9:00-9:50',
    '1 - 9:00-9:50',
    '1A (09:00~09:50)',
    '1. Stunde 9:00-9:50',
    '9:00-9:50 (50m)',
    '1st period 9:00-9:50',
    '09:00-09:50 (50 min)',
  ])('parses %j as 09:00–09:50', (label) => {
    expect(listTimes([label])).toEqual(['09:00–09:50']);
  });

  test.each([
    ['오후 1시 30분 ~ 2시 20분', '13:30–14:20'],
    ['오후 7시 반~8시 반', '19:30–20:30'],
    ['1:30-2:20', '13:30–14:20'],
    ['7-8pm', '19:00–20:00'],
    ['11-1pm', '11:00–13:00'],
    ['11:30 AM\n1:00 PM', '11:30–13:00'],
    ['11am-noon', '11:00–12:00'],
    ['12:30-1:20', '12:30–13:20'],
    ['23:00-00:00', '23:00–24:00'],
  ])('parses %j as %s', (label, expected) => {
    expect(listTimes([label])).toEqual([expected]);
  });

  test('continues into the evening after an afternoon row', () => {
    expect(listTimes(['9:00-9:50', '4:00-4:50', '7:00-7:50']).at(-1)).toBe('19:00–19:50');
  });

  test('keeps an early row in the morning on a 24-hour clock', () => {
    expect(listTimes(['05:30-06:30', '14:00-14:50'])[0]).toBe('05:30–06:30');
  });

  test('keeps a morning row that follows a 24-hour afternoon row', () => {
    expect(listTimes(['14:00-14:50', '09:00-09:50'])[0]).toBe('09:00–09:50');
  });
});

describe('period numbers', () => {
  test.each([
    ['1', '2'],
    ['1교시', '2교시'],
    ['제 1 교시', '제 2 교시'],
    ['Period 1', 'PERIOD 2'],
    ['P1', 'P2'],
    ['Hour 1', 'Hour 2'],
    ['1st', '2nd'],
    ['①', '②'],
  ])('%s and %s take their times from the set-up', (...labels) => {
    expect(listTimes(labels, applyDefaultPeriods)).toEqual(['09:00–09:50', '10:00–10:50']);
  });

  test('require the period set-up', () => {
    expect(findMissingInput(parseLabels(['1', '2']))).toBe('periods');
  });

  test('a lunch row sets the position of lunch', () => {
    const lines = [',월,화', '1,국어', '점심시간', '2,수학'];

    expect(importGrid(lines, applyDefaultPeriods).periods).toEqual(['09:00–09:50', '10:40–11:30']);
  });

  test('a span is a double period', () => {
    expect(listTimes(['1~2교시'], applyDefaultPeriods)).toEqual(['09:00–10:50']);
  });

  test('a period without a row is still a period', () => {
    expect(importGrid(buildLines(['1', '3']), applyDefaultPeriods).periods).toHaveLength(3);
  });

  test('period 0 does not renumber the others', () => {
    const { classes, periods } = importGrid(buildLines(['0교시', '1교시']), applyDefaultPeriods);

    expect(classes[1]).toBe(`Mon ${periods[0]} Class1`);
  });

  test('a set-up with too few periods is refused', () => {
    expect(applyPeriodSetup(parseLabels(['1', '2']), createDefaultSetup(1, 1))).toBeNull();
  });
});

describe('start times only', () => {
  test('require a length', () => {
    expect(findMissingInput(parseLabels(['9:00', '10:00']))).toBe('duration');
  });

  test('a class ends no later than the next row starts', () => {
    expect(listTimes(['8:40', '9:00'], (grid) => applyDuration(grid, 50))).toEqual(['08:40–09:00', '09:00–09:50']);
  });

  test('bare numbers that start in the morning are hours', () => {
    expect(listTimes(['11', '12', '1'], applySuggestedDuration)).toEqual(['11:00–12:00', '12:00–13:00', '13:00–14:00']);
  });

  test('a class repeated on a half-hour axis is one class', () => {
    const lines = [',Mon,Tue', '9:00,Math,', '9:30,Math,Art', '10:00,Math,'];

    expect(importGrid(lines, applySuggestedDuration).classes).toEqual(['Mon 09:00–10:30 Math', 'Tue 09:30–10:00 Art']);
  });
});
