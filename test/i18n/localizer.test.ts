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
  ['ko-KR', '3월 22일 월요일'],
  ['de-DE', 'Monday 22 March'],
])('formats a date for %s as %s', (languageTag, expected) => {
  expect(buildLocalizer({ languageTag }).formatDate('2027-03-22', 'full')).toBe(expected);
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
