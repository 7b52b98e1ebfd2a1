import { buildLocalizer, buildSessionDraft } from '@test/support/builders';

import { describeSlot, summarizeSessions } from '@/domain/import/draft-summary';

test.each([
  [[1], '1 class · Mon'],
  [[1, 2, 3], '3 classes · Mon–Wed'],
  [[5, 1, 3], '3 classes · Mon, Wed, Fri'],
])('summarizes weekdays %j as %s', (weekdays, expected) => {
  const sessions = weekdays.map((weekday) => buildSessionDraft({ weekday }));

  expect(summarizeSessions(sessions, buildLocalizer())).toBe(expected);
});

test('names the week of a fortnightly class', () => {
  expect(describeSlot(buildSessionDraft({ rotationWeek: 'B' }), buildLocalizer())).toBe(
    'Mon 09:00–09:50 · Week B · Room 3',
  );
});
