import {
  extendSelection,
  getNextMonthStart,
  getPreviousMonthStart,
  listMonthWeeks,
} from '@/domain/time/month-calendar';

test('lays out a month that starts on a Sunday in six Monday-first weeks', () => {
  const weeks = listMonthWeeks('2027-08-01');

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
});

test.each([
  ['2027-12-01', '2028-01-01'],
  ['2028-02-01', '2028-03-01'],
])('steps between %s and %s', (monthStart, nextMonthStart) => {
  expect(getNextMonthStart(monthStart)).toBe(nextMonthStart);
  expect(getPreviousMonthStart(nextMonthStart)).toBe(monthStart);
});

test.each([
  ['extends a single date to a later date', '2027-03-15', '2027-03-18', '2027-03-15'],
  ['starts anew at an earlier date', '2027-03-15', '2027-03-12', '2027-03-12'],
  ['starts anew after a complete range', '2027-03-16', '2027-03-18', '2027-03-18'],
])('%s', (_title, selectedEndDate, date, expectedStartDate) => {
  expect(extendSelection({ startDate: '2027-03-15', endDate: selectedEndDate }, date)).toEqual({
    startDate: expectedStartDate,
    endDate: date,
  });
});
