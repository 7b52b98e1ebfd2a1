import { buildSessionDraft } from '@test/support/builders';

import { createImportedTimetable } from '@/domain/import/imported-timetable';
import { createNoticeList } from '@/domain/import/notice-list';

function importCandidates(overrides, content = {}) {
  const candidates = overrides.map((fields) => buildSessionDraft({ color: undefined, ...fields }));
  return createImportedTimetable(
    { title: null, fileName: null, defaultName: 'Imported', candidates, ...content },
    createNoticeList(),
  );
}

test.each([
  [{ title: ' Spring  2027 ', fileName: 'export.ics' }, 'Spring 2027'],
  [{ title: '', fileName: 'Year_9.timetable.CSV' }, 'Year 9.timetable'],
  [{ fileName: '.ics' }, 'Imported'],
])('names the timetable for %j', (content, expectedName) => {
  expect(importCandidates([{}], content).value.draft.name).toBe(expectedName);
});

test('shortens a long name and reports it', () => {
  const title = 'Bachelor of Science, second year, spring';
  const { draft, notices } = importCandidates([{}], { title }).value;
  expect(draft.name).toBe('Bachelor of Science, second y…');
  expect(notices).toMatchObject([{ reason: 'textShortened', title }]);
});

test('shortens a subject at a grapheme boundary and reports it once', () => {
  const subject = `${'a'.repeat(37)}👩‍🔬 Lab`;
  const { draft, notices } = importCandidates([{ subject }, { subject, weekday: 2 }]).value;
  expect(draft.schedule.sessions[0].subject).toBe(`${'a'.repeat(37)}…`);
  expect(notices).toMatchObject([{ reason: 'textShortened', title: subject }]);
});

test.each([
  ['Campus: Riverside Building: Old Library Annex Room: B12', 'Old Library Annex, B12'],
  ['Campus: Riverside Building: Great Auditorium Room: AUD', 'Great Auditorium, AUD'],
  ['Institute of Earth and Planetary Sciences, Room 204, North Campus', 'Institute of Earth and Planeta… Room 204'],
  ['Institute of Earth and Planetary Sciences G.07', 'Institute of Earth and Planetary S… G.07'],
  ['Building 5, Faculty of Engineering and Design, LT201', 'Building 5, Faculty of Engineerin… LT201'],
  ['Main Engineering Building B204, 12 High Street, 60637', 'Main Engineering Building B204'],
  [
    '한빛대학교 자연과학캠퍼스 제2종합연구동 및 산학협력센터 대형강의실 301호 (정문 옆 2번 출구)',
    '한빛대학교 자연과학캠퍼스 제2종합연구동 및 산학협력센터 대형강… 301호',
  ],
  ['https://meet.example/j/12345678901234567890', 'https://meet.example/j/1234567890123456…'],
])('shortens the location %s', (location, expectedLocation) => {
  expect(importCandidates([{ location }]).value.draft.schedule.sessions[0].location).toBe(expectedLocation);
});

test('gives each subject one colour, whatever its letter case', () => {
  const { sessions } = importCandidates([{}, { subject: 'Art', weekday: 2 }, { subject: 'MATH', weekday: 3 }]).value
    .draft.schedule;
  expect(sessions.map(({ color }) => color)).toEqual(['#86CBFA', '#FF9A90', '#86CBFA']);
});

test('keeps one of two identical classes without a notice', () => {
  expect(importCandidates([{}, {}]).value).toMatchObject({
    draft: { schedule: { sessions: [{ subject: 'Math' }] } },
    notices: [],
  });
});

test('keeps the first of two overlapping classes and offers the second', () => {
  const { draft, notices } = importCandidates([{}, { subject: 'Art', startMin: 560 }]).value;
  expect(draft.schedule.sessions).toMatchObject([{ subject: 'Math' }]);
  expect(notices).toMatchObject([{ reason: 'overlap', session: { subject: 'Art' } }]);
});

test.each([
  ['tooShort', { durationMin: 4 }],
  ['pastMidnight', { startMin: 1400 }],
  ['unreadable', { subject: ' ' }],
])('fails with the notice %s when the only class has %j', (reason, fields) => {
  expect(importCandidates([fields]).error).toMatchObject({ code: 'noClasses', notices: [{ reason }] });
});

test('splits a class of over 300 minutes into consecutive classes', () => {
  expect(importCandidates([{ durationMin: 485 }]).value.draft.schedule.sessions).toMatchObject([
    { time: { startMin: 540, durationMin: 245 } },
    { time: { startMin: 785, durationMin: 240 } },
  ]);
});

test('accepts 300 classes and refuses 301', () => {
  const slots = Array.from({ length: 301 }, (_, index) => ({
    weekday: (index % 7) + 1,
    startMin: index * 4,
    durationMin: 5,
  }));
  expect(importCandidates(slots.slice(1)).value.draft.schedule.sessions).toHaveLength(300);
  expect(importCandidates(slots).error).toEqual({ code: 'tooManyClasses' });
});
