import { buildBellSchedule, buildData, buildRotation, buildSession } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const USUAL = buildBellSchedule(['09:00-09:50']);

const buildLesson = (fields) => buildSession({ periods: [0], ...fields });

async function openQuickFill(sessions = [buildLesson()], fields = {}) {
  const { adapters, getData } = await renderApp({ data: buildData({ bellSchedules: [USUAL], sessions, ...fields }) });
  await pressControl(/switch or edit timetables/);
  await pressControl('Quick fill');
  return { adapters, getSessions: () => getData().timetables[0].schedule.sessions };
}

test('plays a light impact for a tap on a cell', async () => {
  const { adapters } = await openQuickFill();

  await pressControl('Tuesday, Period 1', 'checkbox');

  expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('fills a Saturday cell', async () => {
  const { getSessions } = await openQuickFill();

  await pressControl('Show weekend');
  await pressControl('Saturday, Period 1', 'checkbox');

  expect(getSessions()[1]).toMatchObject({ subject: 'Math', recurrence: { weekday: 6 } });
});

test('fills the last of four weeks', async () => {
  const { getSessions } = await openQuickFill([buildLesson()], { rotation: buildRotation({ length: 4 }) });

  await pressControl('Week D', 'radio');
  await pressControl('Tuesday, Period 1', 'checkbox');

  expect(getSessions()[1].recurrence).toMatchObject({ weekday: 2, rotationIndexes: [3] });
});

describe('in a rotation of twelve days', () => {
  const fields = {
    rotation: buildRotation({ unit: 'day', length: 12 }),
    bellSchedules: [buildBellSchedule(['09:00-09:50', '16:00-17:00'])],
  };

  test.each([
    [/^Days \d+–12$/, 'Day 12, Period 1', { kind: 'rotationDay', rotationIndex: 11 }],
    ['Weekdays', 'Tuesday, Period 2', { kind: 'weekday', weekday: 2 }],
  ])('the page %s fills %s', async (pageName, cellName, expected) => {
    const { getSessions } = await openQuickFill([buildLesson({ rotationIndex: 0 })], fields);

    await pressControl(pageName, 'radio');
    await pressControl(cellName, 'checkbox');

    expect(getSessions()[1].recurrence).toMatchObject(expected);
  });
});

test('names the real time of a cell on a day with other times', async () => {
  const late = buildBellSchedule(['10:30-11:10'], { id: 'late', name: 'Late', weekdays: [3] });
  await openQuickFill([buildLesson()], { bellSchedules: [USUAL, late] });

  expect(screen.getByRole('checkbox', { name: 'Wednesday, Period 1, 10:30' })).toBeOnTheScreen();
});

test('says why a tap is refused', async () => {
  await openQuickFill([buildLesson({ rotationIndex: 0 })], { rotation: buildRotation({ unit: 'day' }) });

  await pressControl('Weekdays', 'radio');
  await pressControl('Tuesday, Period 1', 'checkbox');

  expect(screen.getByText('Overlaps Math 09:00–09:50.')).toBeOnTheScreen();
});

test('keeps a class with a note when its removal is declined', async () => {
  const { getSessions } = await openQuickFill([buildLesson({ note: 'Calculator' })]);

  await pressControl(/^Monday/, 'checkbox');
  await pressControl('Keep class');

  expect(getSessions()).toHaveLength(1);
});

test('undo restores a cleared class with all its fields', async () => {
  const sessions = [buildLesson({ note: 'Calculator', teacher: 'Tutor', cancelledDates: ['2027-03-15'] })];
  const { getSessions } = await openQuickFill(sessions);

  await pressControl(/^Monday/, 'checkbox');
  await pressControl('Delete class');
  await pressControl('Undo');

  expect(getSessions()).toEqual(sessions);
});

test('undo reverts taps and subject edits in reverse order', async () => {
  const sessions = [buildLesson()];
  const { getSessions } = await openQuickFill(sessions);
  await pressControl(/^Monday/, 'checkbox');
  await pressControl('Edit subject');
  enterText('Location', 'Room 9');
  await pressControl('Save');
  await pressControl(/^Tuesday/, 'checkbox');

  for (let count = 0; count < 3; count++) await pressControl('Undo');

  expect(getSessions()).toEqual(sessions);
  expect(screen.getByRole('checkbox', { name: /^Monday/ })).toBeChecked();
});

describe('renaming a subject to an existing name', () => {
  const sessions = [buildLesson(), buildLesson({ subject: 'Art', color: '#FF9A90', weekday: 2 })];

  async function mergeSubjects() {
    const app = await openQuickFill(sessions);
    await pressControl('Edit subject');
    enterText('Subject', 'art');
    await pressControl('Save');
    return app;
  }

  test('takes the spelling and colour of that subject', async () => {
    const { getSessions } = await mergeSubjects();

    expect(getSessions()[0]).toMatchObject({ subject: 'Art', color: '#FF9A90' });
    expect(screen.getByText('Merged with Art. You can undo this.')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { getSessions } = await mergeSubjects();

    await pressControl('Undo');

    expect(getSessions()).toEqual(sessions);
    expect(screen.getByRole('radio', { name: 'Math' })).toBeChecked();
  });
});

test('asks before discarding a typed subject that has no class', async () => {
  await openQuickFill();
  await pressControl('Add subjects');
  enterText('Subject', 'Art');
  await pressControl('Start filling');

  await pressControl('Done');

  expect(screen.getByText('1 subject has no period yet')).toBeOnTheScreen();
});

test('shows markup in a subject as text', async () => {
  await openQuickFill([buildLesson({ subject: '<b>R&D</b> {{x}}' })]);

  expect(screen.getByText('Tap every <b>R&D</b> {{x}} period.')).toBeOnTheScreen();
});
