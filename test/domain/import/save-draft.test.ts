import { buildData, buildTimetable, NOW } from '@test/support/builders';
import { buildDraft } from '@test/support/links';

import { addImportedTimetable } from '@/domain/import/save-draft';

function buildParentData(labels) {
  const importedTimetables = labels.map((label, index) =>
    buildTimetable({ id: `child-${index}`, kind: 'imported', label }),
  );
  return buildData({ timetables: [buildTimetable(), ...importedTimetables] });
}

test.each([
  ['Younger', ['Older'], 'Younger'],
  [null, [], null],
  [null, [null], 'Spring (2)'],
  ['Child', ['Child', 'Child (2)'], 'Child (3)'],
  ['x'.repeat(30), ['x'.repeat(30)], `${'x'.repeat(25)}… (2)`],
])('stores label %j beside %j as %j', (label, existingLabels, expected) => {
  const { value } = addImportedTimetable(buildParentData(existingLabels), buildDraft(), label, NOW);

  expect(value.timetables.at(-1).label).toBe(expected);
});
