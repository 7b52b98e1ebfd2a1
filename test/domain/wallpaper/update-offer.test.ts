import {
  buildBellSchedule,
  buildData,
  buildDaysOff,
  buildRotation,
  buildSession,
  buildTimetable,
} from '@test/support/builders';

import { dismissUpdateOffers, findUpdateOffer, recordSavedWallpaper } from '@/domain/wallpaper/update-offer';

const TODAY = '2027-03-10';
const NEXT_MONDAY = '2027-03-15';
const PICTURE = {
  device: 'phone',
  rotationIndex: null,
  showsName: false,
  showsColors: true,
  showsTimes: true,
  showsLocations: true,
};

function buildWeek(sessionFields, timetableFields) {
  return buildTimetable({ sessions: [buildSession(sessionFields)], ...timetableFields });
}

function buildTwoWeeks(subjectA = 'Math', subjectB = 'Art') {
  const sessions = [subjectA, subjectB].map((subject, index) => buildSession({ subject, rotationIndexes: [index] }));
  return buildTimetable({ rotation: buildRotation(), sessions });
}

function savePicture(timetable, fields = {}, data = buildData({ timetables: [timetable] })) {
  const picture = { ...PICTURE, ...fields };
  return recordSavedWallpaper(
    { ...data, wallpaper: { ...data.wallpaper, device: picture.device } },
    timetable,
    picture,
    TODAY,
  );
}

function findOffer(data, timetable, today = TODAY) {
  return findUpdateOffer(data.wallpaper.savedWallpapers, timetable, today);
}

test.each([{ subject: 'Art' }, { location: 'Gym' }, { weekday: 2 }, { startMin: 600 }, { color: '#FF9A90' }])(
  'a class changed to %j gives an offer',
  (changes) => {
    expect(findOffer(savePicture(buildWeek()), buildWeek(changes))).toEqual({
      reason: 'changed',
      device: 'phone',
      rotationIndex: null,
    });
  },
);

test.each([
  { teacher: 'Tutor' },
  { note: 'Quiz' },
  { cancelledDates: [NEXT_MONDAY] },
  { overrides: [{ date: NEXT_MONDAY, location: 'Gym' }] },
])('a class changed to %j gives no offer', (changes) => {
  expect(findOffer(savePicture(buildWeek()), buildWeek(changes))).toBeNull();
});

test.each([
  ['a one-date class', { sessions: [buildSession(), buildSession({ date: TODAY })] }],
  ['a day off', { daysOff: [buildDaysOff(NEXT_MONDAY)] }],
])('%s gives no offer', (_, changes) => {
  expect(findOffer(savePicture(buildWeek()), buildWeek({}, changes))).toBeNull();
});

test.each([
  ['showsName', buildWeek({}, { name: 'Autumn' })],
  ['showsColors', buildWeek({ color: '#FF9A90' })],
  ['showsLocations', buildWeek({ location: 'Gym' })],
])('a change counts only when the picture has %s', (part, changedTimetable) => {
  const hasOffer = (isShown) => findOffer(savePicture(buildWeek(), { [part]: isShown }), changedTimetable) !== null;

  expect([true, false].map(hasOffer)).toEqual([true, false]);
});

test('other bell times leave a picture without times current', () => {
  const buildPeriodWeek = (time) => buildWeek({ periods: [0] }, { bellSchedules: [buildBellSchedule([time])] });

  expect(
    findOffer(savePicture(buildPeriodWeek('09:00-09:50'), { showsTimes: false }), buildPeriodWeek('09:10-10:00')),
  ).toBeNull();
});

test.each([
  ['starts', { startDate: NEXT_MONDAY, endDate: '2027-06-01' }],
  ['ends', { startDate: '2027-01-04', endDate: '2027-03-14' }],
])('a course that %s gives an offer from that week', (_, dateRange) => {
  const timetable = buildTimetable({
    sessions: [buildSession({ weekday: 5 }), buildSession({ dateRanges: [dateRange] })],
  });

  expect([TODAY, NEXT_MONDAY].map((date) => findOffer(savePicture(timetable), timetable, date) !== null)).toEqual([
    false,
    true,
  ]);
});

test('a term that is over gives no offer', () => {
  const timetable = buildWeek({ subject: 'Art' }, { term: { startDate: null, endDate: '2027-03-12' } });

  expect(findOffer(savePicture(buildWeek()), timetable, NEXT_MONDAY)).toBeNull();
});

describe("the offer for a phone's picture", () => {
  const editedWeek = buildWeek({ subject: 'Art' });

  test('ends when that picture is saved again', () => {
    expect(findOffer(savePicture(editedWeek, {}, savePicture(buildWeek())), editedWeek)).toBeNull();
  });

  test("outlives saving a tablet's picture", () => {
    const data = savePicture(editedWeek, { device: 'tabletPortrait' }, savePicture(buildWeek()));

    expect(findOffer(data, editedWeek)).toMatchObject({ device: 'phone' });
  });

  test("outlives saving another timetable's picture", () => {
    expect(
      findOffer(savePicture(buildWeek({}, { id: 'other' }), {}, savePicture(buildWeek())), editedWeek),
    ).not.toBeNull();
  });

  test('ends with a dismissal', () => {
    expect(findOffer(dismissUpdateOffers(savePicture(buildWeek()), editedWeek, TODAY), editedWeek)).toBeNull();
  });

  test('does not return when the dismissed edit is undone', () => {
    expect(findOffer(dismissUpdateOffers(savePicture(buildWeek()), editedWeek, TODAY), buildWeek())).toBeNull();
  });
});

describe('with two weeks', () => {
  const saveWeek = (rotationIndex, data) => savePicture(buildTwoWeeks(), { rotationIndex }, data);

  test.each([
    [0, buildTwoWeeks('Music', 'Art')],
    [1, buildTwoWeeks('Math', 'Music')],
  ])('an edit after saving each week offers the edited week %i', (rotationIndex, timetable) => {
    expect(findOffer(saveWeek(1, saveWeek(0)), timetable)).toMatchObject({ reason: 'changed', rotationIndex });
  });

  test('saving each week gives no offer in that week', () => {
    expect(findOffer(saveWeek(1, saveWeek(0)), buildTwoWeeks())).toBeNull();
  });

  test.each(['2027-03-13', NEXT_MONDAY])('a picture of week A offers week B on %s', (date) => {
    expect(findOffer(saveWeek(0), buildTwoWeeks(), date)).toMatchObject({ reason: 'otherWeek', rotationIndex: 1 });
  });

  test('a dismissal of the other week lasts for that week', () => {
    const data = dismissUpdateOffers(saveWeek(0), buildTwoWeeks(), NEXT_MONDAY);

    expect(['2027-03-19', '2027-03-29'].map((date) => findOffer(data, buildTwoWeeks(), date) !== null)).toEqual([
      false,
      true,
    ]);
  });

  test('a picture of both weeks is right in either', () => {
    expect(findOffer(saveWeek(null), buildTwoWeeks(), NEXT_MONDAY)).toBeNull();
  });

  test('a picture of both weeks replaces those of single weeks', () => {
    expect(saveWeek(null, saveWeek(1, saveWeek(0))).wallpaper.savedWallpapers).toHaveLength(1);
  });
});

test('a save forgets the pictures of deleted timetables', () => {
  const otherWeek = buildWeek({}, { id: 'other' });

  const { wallpaper } = savePicture(otherWeek, {}, { ...savePicture(buildWeek()), timetables: [otherWeek] });

  expect(wallpaper.savedWallpapers).toMatchObject([{ timetableId: 'other' }]);
});
