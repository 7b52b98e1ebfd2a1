import { classifyIncomingLink } from '@/domain/formats/link/incoming-link';

test.each([
  ['weekglass://', { kind: 'home', timetableId: null }],
  ['weekglass://timetable/', { kind: 'home', timetableId: null }],
  ['weekglass://timetable/a1-b2', { kind: 'home', timetableId: 'a1-b2' }],
  ['weekglass://import', { kind: 'import' }],
  ['weekglass://import#abc', { kind: 'import' }],
  ['https://example.org/timetable/#abc', { kind: 'import' }],
])('classifies %s', (url, expected) => {
  expect(classifyIncomingLink(url)).toEqual(expected);
});
