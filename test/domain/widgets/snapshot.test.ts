import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildData, buildLocalizer, buildSession, NOW } from '@test/support/builders';
import { lookUpState } from '@test/support/widget-state';

import { addDays } from '@/domain/time/date';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

const ENGLISH = buildLocalizer();

describe('content', () => {
  test('describes the active timetable at the top level', async () => {
    const vacation = { startDate: '2027-03-01', resumeDate: '2027-03-22' };

    expect(await buildWidgetSnapshot(buildData({ sessions: [buildSession()], vacation }), NOW, ENGLISH)).toMatchObject({
      timetableName: 'Spring',
      sessions: [{ subject: 'Math', location: 'Room 3', weekday: 1, startMin: 540, durationMin: 50, color: '#86CBFA' }],
      vacationResumeDate: '2027-03-22',
      generatedAt: '2027-03-10T10:32:00.000Z',
    });
  });

  test('holds no usual teacher, usual note or deleted class', async () => {
    const data = buildData({
      sessions: [buildSession({ teacher: 'PRIVATE', note: 'PRIVATE' })],
      deletedSessions: [{ session: buildSession({ subject: 'PRIVATE', weekday: 2 }), deletedAt: NOW.toISOString() }],
    });

    expect(JSON.stringify(await buildWidgetSnapshot(data, NOW, ENGLISH))).not.toContain('PRIVATE');
  });

  test('an imported timetable has its label and its own URL', async () => {
    const { timetables } = await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH);

    expect(timetables[1]).toMatchObject({
      label: 'Child',
      title: 'Child · Year 8',
      url: 'weekglass://timetable/child',
    });
  });
});

describe('size', () => {
  /** 60 classes on each weekday. `getDate` returns the date of a class in a week counted from that of `NOW`. */
  function buildFullSnapshot(getFields) {
    const sessions = Array.from({ length: 300 }, (_, index) => {
      const getDate = (weekIndex) => addDays('2027-03-08', weekIndex * 7 + (index % 5));
      const slot = { weekday: (index % 5) + 1, startMin: Math.floor(index / 5) * 23, durationMin: 20 };
      return buildSession({ ...slot, subject: `Subject ${index}`, ...getFields(index, getDate) });
    });
    return buildWidgetSnapshot(buildData({ sessions }), NOW, ENGLISH);
  }

  function getLongestText(number) {
    const text = String(number).padEnd(500, '과');
    return { subject: text.slice(0, 40), location: text.slice(0, 40), note: text };
  }

  function buildLargestSnapshot() {
    return buildFullSnapshot((index, getDate) => ({
      ...getLongestText(index),
      overrides: Array.from({ length: index < 200 ? 7 : 6 }, (_, weekIndex) => ({
        date: getDate(weekIndex),
        ...getLongestText(300 * (weekIndex + 1) + index),
      })),
    }));
  }

  test('a cancellation on each of 300 classes still covers 400 days', async () => {
    const { timetables } = await buildFullSnapshot((index, getDate) => ({ cancelledDates: [getDate(index % 56)] }));

    expect(timetables[0].days).toHaveLength(400);
  });

  test('2,000 changes with the longest texts stay under 2 MB', async () => {
    expect(Buffer.byteLength(JSON.stringify(await buildLargestSnapshot()))).toBeLessThan(2_000_000);
  });

  test('a shortened snapshot is whole on its last day and stale after it', async () => {
    const snapshot = await buildLargestSnapshot();
    const lastDate = addDays('2027-03-08', snapshot.timetables[0].days.length - 1);

    expect(lookUpState(snapshot, `${lastDate}T23:59`).boardRows).toHaveLength(60);
    expect(lookUpState(snapshot, `${addDays(lastDate, 1)}T00:00`)).toBeNull();
  });
});

describe('cache', () => {
  const [own, child] = FAMILY_DATA.timetables;
  const editOwn = (fields) => ({ ...FAMILY_DATA, timetables: [{ ...own, ...fields }, child] });

  test('reuses the timetable that an edit did not change', async () => {
    const cache = {};
    const previousSnapshot = await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH, { cache });

    const currentSnapshot = await buildWidgetSnapshot(editOwn({ name: 'Autumn' }), NOW, ENGLISH, { cache });

    expect(currentSnapshot.timetables[1]).toBe(previousSnapshot.timetables[1]);
  });

  test.each([
    ['schedule', { data: editOwn({ schedule: child.schedule }) }],
    ['name', { data: editOwn({ name: 'Autumn' }) }],
    ['label', { data: editOwn({ label: 'Me' }) }],
    ['date', { now: new Date('2027-03-11T00:00') }],
    ['language', { localizer: buildLocalizer({ languageTag: 'ko' }) }],
  ])(
    'equals an uncached build after a change of %s',
    async (_name, { data = FAMILY_DATA, now = NOW, localizer = ENGLISH }) => {
      const cache = {};
      await buildWidgetSnapshot(FAMILY_DATA, NOW, ENGLISH, { cache });

      expect(await buildWidgetSnapshot(data, now, localizer, { cache })).toEqual(
        await buildWidgetSnapshot(data, now, localizer),
      );
    },
  );
});
