import { buildSchedule, buildSession } from '@test/support/builders';

import { describeSavedWallpaper, isWallpaperOutdated } from '@/domain/wallpaper/edits';

const WEEK_ROTATION = { anchorDate: '2027-03-08', pausesOverBreaks: false };

function isOutdatedAfter(changes, theme = 'glass') {
  const savedWallpaper = describeSavedWallpaper(buildSchedule({ sessions: [buildSession()] }), null, theme);
  return isWallpaperOutdated(savedWallpaper, buildSchedule({ sessions: [buildSession()], ...changes }));
}

test.each([{ subject: 'Art' }, { location: 'Gym' }, { weekday: 2 }, { startMin: 600 }, { color: '#FF9A90' }])(
  'a class changed to %j outdates the wallpaper',
  (changes) => {
    expect(isOutdatedAfter({ sessions: [buildSession(changes)] })).toBe(true);
  },
);

test.each([{ teacher: 'Tutor' }, { note: 'Quiz' }, { excludedDates: ['2027-03-15'] }])(
  'a class changed to %j leaves the wallpaper current',
  (changes) => {
    expect(isOutdatedAfter({ sessions: [buildSession(changes)] })).toBe(false);
  },
);

test('a new term name outdates only Big text', () => {
  expect(isOutdatedAfter({ name: 'Autumn' }, 'bigText')).toBe(true);
  expect(isOutdatedAfter({ name: 'Autumn' }, 'glass')).toBe(false);
});

test('a new colour leaves Mono current', () => {
  expect(isOutdatedAfter({ sessions: [buildSession({ color: '#FF9A90' })] }, 'mono')).toBe(false);
});

test('another timetable does not outdate the wallpaper', () => {
  expect(isOutdatedAfter({ sessions: [buildSession(), buildSession({ timetableId: 'other' })] })).toBe(false);
});

test('a class added to week B leaves the wallpaper of week A current', () => {
  const originalSchedule = buildSchedule({ sessions: [buildSession()], weekRotation: WEEK_ROTATION });
  const sessions = [buildSession(), buildSession({ weekday: 2, rotationWeek: 'B' })];
  const after = buildSchedule({ sessions, weekRotation: WEEK_ROTATION });

  expect(isWallpaperOutdated(describeSavedWallpaper(originalSchedule, 'A', 'glass'), after)).toBe(false);
});
