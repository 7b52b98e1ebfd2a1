import { suggestDuration } from '@/domain/import/spreadsheet/resolve/durations';
import { suggestPeriodSetup } from '@/domain/import/spreadsheet/resolve/period-times';

import { importLines } from './import-table';

/** Each row has a different class on Monday. */
const buildLines = (labels) => [',Mon,Tue', ...labels.map((label, index) => `"${label}",Class${index}`)];

function importWithSuggestedTimes(lines) {
  const { question } = importLines(lines);
  if (question?.kind === 'periods') return importLines(lines, { periods: suggestPeriodSetup(question).periods });
  return importLines(lines, { durationMin: question && suggestDuration(question.content) });
}

const listTimes = (labels) => importWithSuggestedTimes(buildLines(labels)).classes?.map((text) => text.split(' ')[1]);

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
    '9.00 bis 9.50 Uhr',
    'de 9h à 9h50',
    '9 a 9:50',
    '9時～9時50分',
    '上午9点-9点50分',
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

  test('a lettered period beside a range is no obstacle', () => {
    expect(importLines(['Period,Time,Mon,Tue', '2,8:55-9:45,Art,', '3A,9:50-10:40,Band,']).classes[1]).toBe(
      'Mon 09:50–10:40 Band',
    );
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
    ['1. Stunde', '2. Std.'],
    ['1re heure', '2ème heure'],
    ['1ª hora', '2º'],
    ['1限', '2時間目'],
    ['第一节', '第2节'],
  ])('%s and %s take their times from the set-up', (...labels) => {
    expect(listTimes(labels)).toEqual(['09:00–09:50', '10:00–10:50']);
  });

  test('require the period set-up', () => {
    expect(importLines(buildLines(['1', '2'])).question.kind).toBe('periods');
  });

  test('a lunch row sets the position of lunch', () => {
    const lines = [',월,화', '1,국어', '점심시간', '2,수학'];

    expect(importWithSuggestedTimes(lines).periods).toEqual(['09:00–09:50', '10:40–11:30']);
  });

  test('a span is a double period', () => {
    expect(listTimes(['1~2교시'])).toEqual(['09:00–10:50']);
  });

  test('a period without a row is still a period', () => {
    expect(importWithSuggestedTimes(buildLines(['1', '3'])).periods).toHaveLength(3);
  });

  test('period 0 does not renumber the others', () => {
    const { schedule } = importWithSuggestedTimes(buildLines(['0교시', '1교시']));

    expect(schedule).toMatchObject({
      firstPeriodNumber: 0,
      sessions: [{ time: { firstIndex: 0 } }, { time: { firstIndex: 1 } }],
    });
  });

  test('a set-up with too few periods is refused', () => {
    const periods = [{ startMin: 540, durationMin: 50 }];

    expect(importLines(buildLines(['1', '2']), { periods }).question.kind).toBe('periods');
  });
});

describe('start times only', () => {
  test('require a length', () => {
    expect(importLines(buildLines(['9:00', '10:00'])).question.kind).toBe('duration');
  });

  test('a class ends no later than the next row starts', () => {
    expect(importLines(buildLines(['8:40', '9:00']), { durationMin: 50 }).periods).toEqual([
      '08:40–09:00',
      '09:00–09:50',
    ]);
  });

  test('bare numbers that start in the morning are hours', () => {
    expect(listTimes(['11', '12', '1'])).toEqual(['11:00–12:00', '12:00–13:00', '13:00–14:00']);
  });

  test('a class repeated on a half-hour axis is one class', () => {
    const lines = [',Mon,Tue', '9:00,Math,', '9:30,Math,Art', '10:00,Math,'];

    expect(importWithSuggestedTimes(lines).classes).toEqual(['Mon 09:00–10:30 Math', 'Tue 09:30–10:00 Art']);
  });
});
