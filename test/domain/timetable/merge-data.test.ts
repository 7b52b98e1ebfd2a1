import { buildData, buildSession } from '@test/support/builders';

import { mergeData } from '@/domain/timetable/merge-data';

test('a last day that was set while storage was unreadable keeps the stored first day', () => {
  const { timetables } = mergeData({
    base: buildData({ id: 'placeholder' }),
    edited: buildData({ id: 'placeholder', term: { startDate: null, endDate: '2027-07-16' } }),
    stored: buildData({ sessions: [buildSession()], term: { startDate: '2027-03-02', endDate: null } }),
  });

  expect(timetables).toMatchObject([{ schedule: { term: { startDate: '2027-03-02', endDate: '2027-07-16' } } }]);
});
