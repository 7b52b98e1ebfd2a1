import { buildData, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';

import { addSalvagedData, restoreBackup } from '@/domain/formats/backup/restore';
import { getTimetable } from '@/domain/timetable/app-data';

const TODAY = '2027-03-10';
const SALVAGED_DATA = buildData({ sessions: [buildSession()], settings: { leadMin: 30 } });

test('ends a vacation that expired after the backup was made', () => {
  const vacation = { startDate: '2027-02-01', resumeDate: '2027-03-02' };

  expect(restoreBackup(buildData(), buildData({ vacation }), TODAY).timetables[0].schedule.vacation).toBeNull();
});

test('keeps the wallpaper photo of this phone', () => {
  const data = buildData({ wallpaper: { ...buildData().wallpaper, photoUri: 'abc.jpg' } });

  expect(restoreBackup(data, buildData(), TODAY).wallpaper.photoUri).toBe('abc.jpg');
});

describe('addSalvagedData', () => {
  test('keeps a current timetable that has the same identifier', () => {
    const { value } = addSalvagedData(
      buildData({ sessions: [buildSession({ subject: 'Art' })] }),
      SALVAGED_DATA,
      TODAY,
    );

    expect(getTimetable(value, TIMETABLE_ID).schedule.sessions).toMatchObject([{ subject: 'Art' }]);
    expect(getTimetable(value, value.settings.activeTimetableId).schedule.sessions).toMatchObject([
      { subject: 'Math' },
    ]);
  });

  test('replaces the empty timetable and default settings of a fresh install', () => {
    const { value } = addSalvagedData(buildData(), SALVAGED_DATA, TODAY);

    expect(value.timetables).toHaveLength(1);
    expect(value.settings).toMatchObject({ leadMin: 30, remindTimetableIds: [value.timetables[0].id] });
  });

  test('keeps a setting that the user has changed since', () => {
    expect(addSalvagedData(buildData({ settings: { leadMin: 5 } }), SALVAGED_DATA, TODAY).value.settings.leadMin).toBe(
      5,
    );
  });

  test('adds nothing the second time', () => {
    const { value } = addSalvagedData(buildData(), SALVAGED_DATA, TODAY);

    expect(addSalvagedData(value, SALVAGED_DATA, TODAY).error.code).toBe('alreadyPresent');
  });

  test('refuses a 21st timetable', () => {
    const timetables = Array.from({ length: 20 }, (_value, index) => buildTimetable({ id: String(index) }));

    expect(addSalvagedData(buildData({ timetables }), SALVAGED_DATA, TODAY).error.code).toBe('tooManyTimetables');
  });
});
