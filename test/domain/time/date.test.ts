import { addDays, countDaysBetween, getLocalDate, getLocalInstant, getMonday, getWeekday } from '@/domain/time/date';

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-03-26', '2027-03-29'],
  ['2027-10-29', '2027-11-01'],
])('counts 3 days from %s to %s across a clock change', (fromDate, toDate) => {
  expect(countDaysBetween(fromDate, toDate)).toBe(3);
});

test('numbers Sunday as weekday 7', () => {
  expect(getWeekday('2027-03-14')).toBe(7);
});

test('puts Sunday in the week of the preceding Monday', () => {
  expect(getMonday('2027-03-14')).toBe('2027-03-08');
});

test('uses the local date just after midnight', () => {
  expect(getLocalDate(new Date('2027-03-09T23:05Z'))).toBe('2027-03-10');
});

test('keeps the wall-clock time on the day of a clock change', () => {
  expect(getLocalInstant('2027-03-28', 540)).toEqual(new Date('2027-03-28T09:00+02:00'));
});
