import { buildLocalizer, buildSessionDraft } from '@test/support/builders';

import { summarizeSessions } from '@/domain/import/draft-summary';

test.each([
  [[1], '1 class · Mon'],
  [[1, 2, 3], '3 classes · Mon–Wed'],
  [[5, 1, 3], '3 classes · Mon, Wed, Fri'],
])('summarizes weekdays %j as %s', (weekdays, expected) => {
  const sessions = weekdays.map((weekday) => buildSessionDraft({ weekday }));

  expect(summarizeSessions(sessions, buildLocalizer())).toBe(expected);
});

test('names no weekday for a rotation by day', () => {
  expect(summarizeSessions([buildSessionDraft({ rotationIndex: 0 }), buildSessionDraft()], buildLocalizer())).toBe(
    '2 classes',
  );
});
