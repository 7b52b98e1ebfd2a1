import { buildSchedule, buildSession } from '@test/support/builders';

import { listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import { listNoticeRows } from '@/domain/import/notice-rows';

const MATH = buildSession();
const ART = buildSession({ subject: 'Art', startMin: 600 });
const LAB = buildSession({ subject: 'Lab', startMin: 570, durationMin: 60 });
const SCHEDULE = buildSchedule({ sessions: [ART, MATH] });
const CANDIDATES = listCandidates(SCHEDULE, [{ reason: 'overlap', session: LAB }]);

test('lists an overlapping class unselected, in time order', () => {
  expect(CANDIDATES).toMatchObject([
    { session: MATH, isSelected: true },
    { session: LAB, isSelected: false },
    { session: ART, isSelected: true },
  ]);
});

test('deselects only the toggled class', () => {
  expect(listSelectedSessions(toggleCandidate(SCHEDULE, CANDIDATES, MATH))).toEqual([ART]);
});

test('selecting a class deselects every class that it overlaps', () => {
  expect(listSelectedSessions(toggleCandidate(SCHEDULE, CANDIDATES, LAB))).toEqual([LAB]);
});

test('separates overlapping classes from deselected ones', () => {
  expect(
    listNoticeRows(buildSchedule({ sessions: [ART] }), [], toggleCandidate(SCHEDULE, CANDIDATES, MATH)),
  ).toMatchObject([{ key: 'overlap' }, { session: LAB, conflict: ART }, { key: 'deselected' }, { session: MATH }]);
});

test('groups notices by reason', () => {
  const exam = { reason: 'cancelled', title: 'Exam' };

  expect(
    listNoticeRows(SCHEDULE, [exam, { reason: 'allDay', title: 'Trip' }, { ...exam, title: 'Quiz' }], []),
  ).toMatchObject([
    { key: 'cancelled' },
    { notice: { title: 'Exam' } },
    { notice: { title: 'Quiz' } },
    { key: 'allDay' },
    { notice: { title: 'Trip' } },
  ]);
});
