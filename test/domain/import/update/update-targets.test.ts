import { buildData, buildSchedule, buildSession, buildTimetable } from '@test/support/builders';
import { buildDraft } from '@test/support/links';

import { listUpdateTargets } from '@/domain/import/update/update-targets';

const OLDER_CHILD = buildTimetable({ id: 'older', kind: 'imported', name: 'Spring', sessions: [buildSession()] });
const YOUNGER_CHILD = buildTimetable({
  id: 'younger',
  kind: 'imported',
  name: 'Summer',
  sessions: [buildSession({ subject: 'Art' })],
});

function listTargetIds(timetables, draft) {
  return listUpdateTargets(buildData({ timetables }), draft).map(({ timetable }) => timetable.id);
}

test('ranks the same classes above the same name', () => {
  expect(listTargetIds([YOUNGER_CHILD, OLDER_CHILD], buildDraft({ name: 'Summer' }))).toEqual(['older', 'younger']);
});

test('includes an own timetable only when it came from a link or a file', () => {
  const timetables = [buildTimetable({ id: 'typed' }), buildTimetable({ id: 'received', baseline: buildSchedule() })];

  expect(listTargetIds(timetables, buildDraft())).toEqual(['received']);
});
