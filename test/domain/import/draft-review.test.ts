import { buildSessionDraft } from '@test/support/builders';
import { buildDraft } from '@test/support/links';

import { listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import { listNoticeRows } from '@/domain/import/notice-rows';

const MATH = buildSessionDraft();
const ART = buildSessionDraft({ subject: 'Art', startMin: 600 });
const LAB = buildSessionDraft({ subject: 'Lab', startMin: 570, durationMin: 60 });
const CANDIDATES = listCandidates(buildDraft({ sessions: [ART, MATH] }), [{ reason: 'overlap', session: LAB }]);

test('lists an overlapping class unselected, in time order', () => {
  expect(CANDIDATES).toMatchObject([
    { session: MATH, isSelected: true },
    { session: LAB, isSelected: false },
    { session: ART, isSelected: true },
  ]);
});

test('deselects only the toggled class', () => {
  expect(listSelectedSessions(toggleCandidate(CANDIDATES, CANDIDATES[0]))).toEqual([ART]);
});

test('selecting a class deselects every class that it overlaps', () => {
  expect(listSelectedSessions(toggleCandidate(CANDIDATES, CANDIDATES[1]))).toEqual([LAB]);
});

test('separates overlapping classes from deselected ones', () => {
  expect(listNoticeRows([], toggleCandidate(CANDIDATES, CANDIDATES[0]))).toMatchObject([
    { key: 'overlap' },
    { candidate: { session: LAB }, conflict: ART },
    { key: 'deselected' },
    { candidate: { session: MATH } },
  ]);
});

test('groups notices by reason', () => {
  const exam = { reason: 'happensOnce', title: 'Exam' };

  expect(listNoticeRows([exam, { reason: 'allDay', title: 'Trip' }, { ...exam, title: 'Quiz' }], [])).toMatchObject([
    { key: 'happensOnce' },
    { title: 'Exam' },
    { title: 'Quiz' },
    { key: 'allDay' },
    { title: 'Trip' },
  ]);
});
