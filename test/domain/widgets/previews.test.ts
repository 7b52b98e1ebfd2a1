import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildSchedule, buildSession, parseTime } from '@test/support/builders';

import { createTimerStill, listSampleTimes } from '@/domain/widgets/previews';

test('each phase has a sample time', () => {
  expect(listSampleTimes(FAMILY_DATA.timetables[0].schedule, '2027-03-10')).toEqual([
    { phase: 'beforeSchool', date: '2027-03-10', minute: parseTime('08:30') },
    { phase: 'inClass', date: '2027-03-10', minute: parseTime('09:25') },
    { phase: 'betweenClasses', date: '2027-03-10', minute: parseTime('09:50') },
    { phase: 'done', date: '2027-03-10', minute: parseTime('12:50') },
    { phase: 'noClasses', date: '2027-03-11', minute: parseTime('12:00') },
  ]);
});

test('a single class that ends at midnight has no sample of a break or a finished day', () => {
  const times = listSampleTimes(buildSchedule({ sessions: [buildSession({ startMin: 1390 })] }), '2027-03-10');

  expect(times.map(({ phase }) => phase)).toEqual(['beforeSchool', 'inClass', 'noClasses']);
});

test.each([
  ['11:32', { startMin: 660, endMin: 710, prefix: '', suffix: ' left' }, { phrase: '18:00 left', progress: 0.64 }],
  ['06:55', { startMin: 480, endMin: 540, prefix: 'in ', suffix: '' }, { phrase: 'in 2:05:00', progress: 0 }],
])('the timer at %s has its phrase and progress', (time, countdown, expected) => {
  expect(createTimerStill(countdown, parseTime(time))).toMatchObject(expected);
});
