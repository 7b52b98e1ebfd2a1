import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildData, buildLocalizer, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';

import { findWidgetState } from '@/domain/widgets/lookup';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

const ENGLISH = buildLocalizer();
const KOREAN = buildLocalizer({ languageTag: 'ko' });

async function getState(localTime, data = FAMILY_DATA, localizer = ENGLISH) {
  const snapshot = await buildWidgetSnapshot(data, NOW, localizer);
  return findWidgetState(snapshot, { timetableId: null, instantMs: Date.parse(`${localTime}Z`), getOffsetMs: () => 0 });
}

describe('content', () => {
  test('describes the active timetable at the top level', async () => {
    const vacation = { timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-22' };
    const data = buildData({ sessions: [buildSession()], vacations: [vacation] });

    expect(await buildWidgetSnapshot(data, NOW, ENGLISH)).toMatchObject({
      timetableName: 'Spring',
      sessions: [{ subject: 'Math', location: 'Room 3', weekday: 1, startMin: 540, durationMin: 50, color: '#86CBFA' }],
      vacationResumeDate: '2027-03-22',
      generatedAt: '2027-03-10T10:32:00.000Z',
    });
  });

  test('holds no teacher, note or deleted class', async () => {
    const sessions = [
      buildSession({ teacher: 'PRIVATE', note: 'PRIVATE' }),
      buildSession({ subject: 'PRIVATE', weekday: 2, deletedAt: NOW.toISOString() }),
    ];

    expect(JSON.stringify(await buildWidgetSnapshot(buildData({ sessions }), NOW, ENGLISH))).not.toContain('PRIVATE');
  });

  test('an imported timetable has its label and its own URL', async () => {
    const { timetables } = await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH);

    expect(timetables[1]).toMatchObject({
      label: 'Child',
      title: 'Child · Year 8',
      url: 'weekglass://timetable/child',
    });
  });

  test('an entry in class has the period, the countdown and the following class', async () => {
    expect((await getState('2027-03-10T11:32')).entry).toMatchObject({
      periodText: 'Period 3',
      headline: 'Chemistry · Lab 2',
      countdown: { startMin: 660, endMin: 710, prefix: '', suffix: ' left' },
      footer: '12:00 Math · Room 3',
      inlineText: 'Math 12:00, Room 3',
      progressText: '1 done · ends 12:50',
      spokenText: 'Now: Chemistry, Lab 2, until 11:50.',
    });
  });

  test.each([
    ['English', ENGLISH, { prefix: 'in ', suffix: '' }],
    ['Korean', KOREAN, { prefix: '', suffix: ' 후' }],
  ])('the countdown of a break has %s word order', async (_language, localizer, affixes) => {
    const { entry } = await getState('2027-03-10T11:55', FAMILY_DATA, localizer);

    expect(entry.countdown).toEqual({ startMin: 710, endMin: 720, ...affixes });
  });

  test('the end of a day is spoken with the next class and its day', async () => {
    expect((await getState('2027-03-12T19:00')).entry.spokenText).toBe(
      'Done for today. Next: History, Monday at 09:00.',
    );
  });

  test('days off that outlast the covered days still name the next class', async () => {
    const timetable = buildTimetable({ excludedDateRanges: [{ startDate: '2027-01-01', endDate: '2029-12-31' }] });
    const data = buildData({ timetables: [timetable], sessions: [buildSession()] });

    expect((await getState('2027-03-10T11:32', data)).entry).toMatchObject({ title: 'Math', dayText: 'Mon 7 January' });
  });
});

describe('layout', () => {
  const data = buildData({
    sessions: [buildSession({ startMin: 690, durationMin: 30 }), buildSession({ startMin: 840, durationMin: 60 })],
  });

  test('the timeline runs from the full hour before the first class to the end of the last', async () => {
    const { template } = await getState('2027-03-15T08:00', data);

    expect(template.rows).toMatchObject([
      { left: 0.125, width: 0.125 },
      { left: 0.75, width: 0.25 },
    ]);
    expect(template.ticks.map(({ text, left }) => `${text}@${left}`)).toEqual(['11@0', '12@0.25', '13@0.5', '14@0.75']);
  });

  test('a long day has a tick every second hour', async () => {
    const sessions = [buildSession({ startMin: 480 }), buildSession({ startMin: 1200 })];
    const { template } = await getState('2027-03-15T08:00', buildData({ sessions }));

    expect(template.ticks.map(({ text }) => text)).toEqual(['8', '10', '12', '14', '16', '18', '20']);
  });

  test('arcs follow a 12-hour dial', async () => {
    const { template } = await getState('2027-03-15T08:00', data);

    expect(template.rows).toMatchObject([
      { startAngle: 345, sweepAngle: 15 },
      { startAngle: 60, sweepAngle: 30 },
    ]);
  });

  test.each([
    ['an ordinary week', '2027-03-10', []],
    ['a week with a skipped class', '2027-03-15', ['English']],
    ['the weekend before a skipped class', '2027-03-13', ['English']],
    ['a week off', '2027-04-06', ['History', 'English', 'Chemistry', 'Math', 'Music']],
  ])('%s lists its cancelled blocks', async (_name, date, expectedSubjects) => {
    const { week, grid } = await getState(`${date}T08:00`);

    expect(week.cancelledBlockIndexes.map((index) => grid.blocks[index].subject)).toEqual(expectedSubjects);
  });
});

describe('cache', () => {
  const [ownTimetable, childTimetable] = FAMILY_DATA.timetables;
  const [firstSession, ...otherSessions] = FAMILY_DATA.sessions;
  const vacation = { timetableId: 'child', enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-22' };

  test('reuses the timetable that an edit did not change', async () => {
    const cache = {};
    const previousSnapshot = await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH, { cache });

    const currentSnapshot = await buildWidgetSnapshot({ ...FAMILY_DATA, sessions: otherSessions }, NOW, ENGLISH, {
      cache,
    });

    expect(currentSnapshot.timetables[1]).toBe(previousSnapshot.timetables[1]);
  });

  test.each([
    ['class', { changes: { sessions: [{ ...firstSession, location: 'Gym' }, ...otherSessions] } }],
    ['name', { changes: { timetables: [{ ...ownTimetable, name: 'Autumn' }, childTimetable] } }],
    ['vacation', { changes: { vacations: [vacation] } }],
    ['date', { now: new Date('2027-03-11T00:00') }],
    ['language', { localizer: KOREAN }],
  ])('equals an uncached build after a change of %s', async (_name, { changes, now = NOW, localizer = ENGLISH }) => {
    const cache = {};
    const data = { ...FAMILY_DATA, ...changes };
    await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH, { cache });

    expect(await buildWidgetSnapshot(data, now, localizer, { cache })).toEqual(
      await buildWidgetSnapshot(data, now, localizer),
    );
  });
});
