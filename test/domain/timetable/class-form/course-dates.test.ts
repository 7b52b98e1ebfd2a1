import { buildLocalizer } from '@test/support/builders';

import { listTermWeeks } from '@/domain/schedule/term-weeks';
import { describeCourseDates } from '@/domain/text/course-text';
import { listWeekPresets, setCourseEnd, setCourseStart, toggleWeek } from '@/domain/timetable/class-form/course-dates';

const TODAY = '2027-03-10';
const TERM = { startDate: '2027-03-02', endDate: '2027-06-18' };
const NO_TERM = { startDate: null, endDate: null };

const describeDates = (dateRanges, term = TERM) => describeCourseDates(dateRanges, term, TODAY, buildLocalizer());
const toggleWeeks = (numbers) => numbers.map((number) => listTermWeeks(TERM)[number - 1]).reduce(toggleWeek, null);

test('the presets of a 16-week term', () => {
  expect(listWeekPresets(TERM).map(({ dateRanges }) => describeDates(dateRanges))).toEqual([
    'All weeks',
    'Odd weeks 1–15',
    'Even weeks 2–16',
    'Weeks 1–8',
    'Weeks 9–16',
  ]);
});

test.each([
  [NO_TERM, ['all']],
  [{ ...TERM, endDate: null }, ['all', 'odd', 'even']],
  [{ ...TERM, endDate: '2099-01-01' }, ['all']],
])('the term %j has the presets %j', (term, expected) => {
  expect(listWeekPresets(term).map(({ name }) => name)).toEqual(expected);
});

test.each([
  [[3], 'Week 3'],
  [[7, 2, 1, 3], 'Weeks 1–3, 7'],
  [[1, 2, 3, 2], 'Weeks 1, 3'],
  [[3, 3], 'All weeks'],
])('toggling the weeks %j gives "%s"', (numbers, expected) => {
  expect(describeDates(toggleWeeks(numbers))).toBe(expected);
});

test('a last date keeps the gaps before it', () => {
  expect(describeDates(setCourseEnd(toggleWeeks([1, 3, 5, 7]), '2027-03-31', TERM, TODAY))).toBe('Weeks 1, 3, 5');
});

test('a last date within a gap adds no week', () => {
  expect(describeDates(setCourseEnd(toggleWeeks([1, 3, 5, 7]), '2027-04-09', TERM, TODAY))).toBe('Weeks 1, 3, 5');
});

test('a later last date extends the course', () => {
  expect(describeDates(setCourseEnd(toggleWeeks([1, 2]), '2027-03-26', TERM, TODAY))).toBe('Weeks 1–4');
});

test('a first date alone runs to the end of the term', () => {
  expect(setCourseStart(null, '2027-04-26', TERM)).toEqual([{ startDate: '2027-04-26', endDate: '2027-06-18' }]);
});

test('without a term, a last date alone runs from this week', () => {
  expect(describeDates(setCourseEnd(null, '2027-04-30', NO_TERM, TODAY), NO_TERM)).toBe('8 Mar – 30 Apr');
});

test('without a term, a first date alone runs for a year', () => {
  expect(describeDates(setCourseStart(null, '2027-04-26', NO_TERM), NO_TERM)).toBe('26 Apr – 24 Apr 2028');
});
