import storageV1 from '@test/fixtures/storage-v1.json';
import { buildBellSchedule, buildRotation, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';

import { mapWallpaperV1 } from '@/domain/formats/v1/wallpaper-mapper';
import { wallpaperRecordSchema } from '@/domain/formats/v2/wallpaper-record';
import { findUpdateOffer } from '@/domain/wallpaper/update-offer';

test('keeps every choice, with the first palette of its theme', () => {
  const { lastSaved, ...choices } = storageV1.wallpaper;

  expect(mapWallpaperV1({ ...choices, lastSaved })).toMatchObject({ ...choices, paletteIndex: 0 });
});

test('gives a valid record of version 2', () => {
  const config = mapWallpaperV1(storageV1.wallpaper);

  expect(wallpaperRecordSchema.parse(config)).toEqual(config);
});

// Version 1 computed these hashes for the timetable below.
describe.each([
  [null, 'glass', 2024610366],
  ['B', 'bigText', 3378860563],
  ['A', 'mono', 1017815965],
])('a picture of week %s in the %s theme', (rotationWeek, theme, contentHash) => {
  function findOffer(subject) {
    const lastSaved = { timetableId: TIMETABLE_ID, rotationWeek, theme, contentHash };
    const timetable = buildTimetable({
      rotation: rotationWeek && buildRotation(),
      bellSchedules: [buildBellSchedule(['09:00-09:50'])],
      sessions: [
        buildSession({ weekday: 2, startMin: 600, subject: 'Art', rotationIndexes: rotationWeek && [1] }),
        buildSession({ subject, periods: [0] }),
      ],
    });
    const { savedWallpapers } = mapWallpaperV1({ ...storageV1.wallpaper, lastSaved });
    return findUpdateOffer(savedWallpapers, timetable, rotationWeek === 'B' ? '2027-03-17' : '2027-03-10');
  }

  test('gives no offer while it is current', () => {
    expect(findOffer('Math')).toBeNull();
  });

  test('gives an offer when it is out of date', () => {
    expect(findOffer('Music')).toMatchObject({ reason: 'changed' });
  });
});
