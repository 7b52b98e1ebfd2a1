import { buildLocalizer } from '@test/support/builders';

import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';

test.each([
  ['en', true, 1440, '24:00'],
  ['en', false, 5, '12:05 AM'],
  ['en', false, 720, '12:00 PM'],
  ['en', false, 1440, '12:00 AM'],
  ['ko', false, 810, '오후 1:30'],
])('in %s with uses24HourClock %s, minute %i is %s', (languageTag, uses24HourClock, minute, expected) => {
  expect(buildLocalizer({ languageTag, uses24HourClock }).formatTime(minute)).toBe(expected);
});

test.each([
  ['en-GB', 'Monday 22 March'],
  ['en-US', 'Monday, March 22'],
  ['ko-US', '3월 22일 월요일'],
  ['ko-KR', '3월 22일 월요일'],
  ['de-DE', 'Monday 22 March'],
])('formats a date for %s as %s', (languageTag, expected) => {
  expect(buildLocalizer({ languageTag }).formatDate('2027-03-22', 'full')).toBe(expected);
});

test.each([
  ['en-GB', '2028-01-10', '2027-03-10', 'Monday 10 January 2028'],
  ['en-US', '2028-01-10', '2027-03-10', 'Monday, January 10, 2028'],
  ['ko-KR', '2028-01-10', '2027-03-10', '2028년 1월 10일 월요일'],
  ['en-GB', '2028-01-10', '2027-12-20', 'Monday 10 January'],
  ['en-GB', '2027-12-20', '2027-03-10', 'Monday 20 December'],
])('in %s, %s read on %s is %s', (languageTag, date, today, expected) => {
  expect(buildLocalizer({ languageTag }).formatDate(date, 'full', today)).toBe(expected);
});

test.each([
  ['en-GB', '2027-03-08', '2027-03-12', '8–12 March'],
  ['en-US', '2027-03-08', '2027-03-12', 'March 8–12'],
  ['ko-KR', '2027-03-08', '2027-03-12', '3월 8–12일'],
  ['en-GB', '2027-03-29', '2027-04-02', '29 Mar – 2 Apr'],
  ['en-GB', '2027-03-19', '2027-03-19', 'Fri 19 March'],
  ['en-GB', '2028-03-06', '2028-03-10', '6–10 March 2028'],
])('in %s, the range from %s to %s is %s', (languageTag, startDate, endDate, expected) => {
  expect(buildLocalizer({ languageTag }).formatDateRange({ startDate, endDate }, '2027-03-10')).toBe(expected);
});

test.each([
  ['en', false],
  ['ko', true],
])('in %s, hasLeadingDayPeriod is %s', (languageTag, expected) => {
  expect(buildLocalizer({ languageTag }).hasLeadingDayPeriod).toBe(expected);
});

test('uses the Korean plural form for a count of 1', () => {
  expect(buildLocalizer({ languageTag: 'ko' }).translate('common.classCount', { count: 1 })).toBe('수업 1개');
});

test.each(['<b>R&D</b>', '$t(common.save)', '{{time}}', '$&'])('inserts the subject %s as plain text', (subject) => {
  expect(buildLocalizer().translate('errors.overlap', { subject, time: '09:00' })).toBe(`Overlaps ${subject} 09:00.`);
});

function listPlaceholders(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map((name) => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Korean strings use only the placeholders of their English strings', () => {
  const englishPlaceholders = new Set(listPlaceholders(en));

  expect(listPlaceholders(ko).filter((placeholder) => !englishPlaceholders.has(placeholder))).toEqual([]);
});
