import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const PERIODS = [540, 600].map((startMin) => ({ startMin, durationMin: 50 }));
const WEEK_ROTATION = { anchorDate: '2027-03-08', pausesOverBreaks: true };

async function openPeriods({ sessions = [buildSession()], ...timetableFields } = {}) {
  const app = await renderApp({
    data: buildData({ timetables: [buildTimetable({ periods: PERIODS, ...timetableFields })], sessions }),
  });
  await pressControl(/switch or edit timetables/);
  await pressControl('Periods and A/B weeks');
  return app;
}

async function delayFirstPeriod() {
  await pressControl(/^Period 1/);
  await pressControl('Increase Starts');
  await pressControl('Done');
}

test('moves a class with its adjusted period', async () => {
  const { getData } = await openPeriods();

  await delayFirstPeriod();
  await pressControl('Save');

  expect(getData().sessions[0].startMin).toBe(545);
});

test('names both classes when a move would overlap', async () => {
  await openPeriods({ sessions: [buildSession(), buildSession({ subject: 'Club', startMin: 590, durationMin: 10 })] });

  await delayFirstPeriod();
  await pressControl('Save');

  expect(screen.getByText("Math on Monday can't move with its period. Overlaps Club 09:50–10:00.")).toBeOnTheScreen();
});

test('sets the period length to an exact minute', async () => {
  const { getData } = await openPeriods();

  await pressControl('Period length, 50 min');
  await pressControl('Decrease Period length');
  await pressControl('Done');
  await pressControl('Save');

  expect(getData().timetables[0].periods[0].durationMin).toBe(49);
});

test('returns to hour rows', async () => {
  const { getData } = await openPeriods();

  await pressControl(/^School periods/, 'switch');
  await pressControl('Save');

  expect(getData().timetables[0].periods).toEqual([]);
});

test('enables A/B weeks without adding periods', async () => {
  const { getData } = await openPeriods({ periods: [] });

  await pressControl(/^A\/B weeks/, 'switch');
  await pressControl('Save');

  expect(getData().timetables[0]).toMatchObject({ periods: [], weekRotation: WEEK_ROTATION });
});

test('asks which week to keep when A/B weeks are turned off', async () => {
  const sessions = [buildSession({ rotationWeek: 'A' }), buildSession({ subject: 'Art', rotationWeek: 'B' })];
  const { getData } = await openPeriods({ periods: [], weekRotation: WEEK_ROTATION, sessions });

  await pressControl(/^A\/B weeks/, 'switch');
  await pressControl('Keep week B');
  await pressControl('Save');

  expect(getData().sessions).toMatchObject([{ subject: 'Art', rotationWeek: null }]);
});

test('asks before leaving with unsaved changes', async () => {
  await openPeriods();

  await pressControl('Increase Break');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
