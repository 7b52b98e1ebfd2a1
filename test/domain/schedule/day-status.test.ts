import { parseTime, parseTimeRange } from '@test/support/builders';

import { getDayStatus } from '@/domain/schedule/day-status';

const LONG_CLASS = parseTimeRange('09:00-12:00');
const SHORT_CLASS = parseTimeRange('10:00-10:30');

test.each([
  ['10:15', SHORT_CLASS],
  ['11:00', LONG_CLASS],
])('at %s the current class is the running one that started last', (time, expected) => {
  expect(getDayStatus([LONG_CLASS, SHORT_CLASS], parseTime(time)).current).toEqual(expected);
});

test('the day is done when every class has ended', () => {
  expect(getDayStatus([LONG_CLASS, SHORT_CLASS], parseTime('12:00')).phase).toBe('done');
});
