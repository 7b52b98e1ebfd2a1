import { createFakeAdapters } from '@test/fakes/adapters';
import {
  buildBellSchedule,
  buildData,
  buildDaysOff,
  buildRotation,
  buildSession,
  buildTimetable,
} from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const MATH = buildSession({ weekday: 5 });

function renderHome(fields = {}, time = '2027-03-10T11:32') {
  return renderApp({
    data: buildData({ sessions: [MATH], ...fields }),
    adapters: createFakeAdapters({ now: new Date(time) }),
  });
}

describe('paging', () => {
  test.each([
    ['Next week', '15–19 March'],
    ['Previous week', '1–5 March'],
  ])('%s shows %s', async (name, expectedDates) => {
    await renderHome();

    await pressControl(name);

    expect(screen.getByRole('heading', { name: expectedDates })).toBeOnTheScreen();
  });

  test('Today returns to the current week and disappears', async () => {
    await renderHome();
    await pressControl('Next week');

    await pressControl('Today');

    expect(screen.getByText('8–12 March')).toBeOnTheScreen();
    expect(screen.queryByText('Today')).toBeNull();
  });

  test('opens on the coming week, with its letter, on Sunday evening', async () => {
    await renderHome({ rotation: buildRotation() }, '2027-03-14T19:00');

    expect(screen.getByText('15–19 March')).toBeOnTheScreen();
    expect(screen.getByText('Week B')).toBeOnTheScreen();
  });

  test("pages on at the end of the week's last class", async () => {
    const { adapters } = await renderHome({}, '2027-03-12T09:49');

    adapters.clock.now = new Date('2027-03-12T09:50');
    await advanceTime(60_000);

    expect(screen.getByText('15–19 March')).toBeOnTheScreen();
  });

  test('stays on the week when an edit removes its last class', async () => {
    await renderHome();

    await pressControl('Friday 12 March');
    await pressControl('No school');

    expect(screen.getByText('8–12 March')).toBeOnTheScreen();
  });

  test('pages to a saved class of the other week, also a second time', async () => {
    const sessions = ['Art', 'Biology'].map((subject, index) =>
      buildSession({ subject, weekday: 4 + index, rotationIndexes: [0] }),
    );
    await renderHome({ rotation: buildRotation(), sessions });

    for (const blockName of [/^Art, Thursday/, /^Biology, Friday/]) {
      await pressControl(blockName);
      await pressControl('Week B', 'radio');
      await pressControl('Save');

      expect(screen.getByText('15–19 March')).toBeOnTheScreen();
      await pressControl('Previous week');
    }
  });

  test('returns to the current week on the next day', async () => {
    const { adapters } = await renderHome();
    await pressControl('Next week');

    adapters.clock.now = new Date('2027-03-11T08:00');
    await advanceTime(60_000);

    expect(screen.getByText('8–12 March')).toBeOnTheScreen();
  });

  test('returns to the current week with another timetable', async () => {
    await renderHome({
      timetables: [
        buildTimetable({ sessions: [MATH] }),
        buildTimetable({ id: 'other', name: 'Autumn', sessions: [MATH] }),
      ],
    });
    await pressControl('Next week');

    await pressControl(/switch or edit/);
    await pressControl(/^Autumn/, 'radio');

    expect(screen.getByText('8–12 March')).toBeOnTheScreen();
  });
});

describe('rotation', () => {
  const sessions = [
    buildSession({ subject: 'Art', weekday: 5, rotationIndexes: [0] }),
    buildSession({ subject: 'Biology', weekday: 5, rotationIndexes: [1] }),
  ];

  test('a plain week has no tag', async () => {
    await renderHome();

    expect(screen.queryByText(/^Week /)).toBeNull();
  });

  test('shows only the classes of the shown week', async () => {
    await renderHome({ rotation: buildRotation(), sessions });

    await pressControl('Next week');

    expect(screen.getByText('Biology')).toBeOnTheScreen();
    expect(screen.queryByText('Art')).toBeNull();
  });

  test('the tag corrects the letter', async () => {
    await renderHome({ rotation: buildRotation(), sessions });

    await pressControl('Week A');
    await pressControl('Week B', 'radio');

    expect(screen.getByText('Biology')).toBeOnTheScreen();
  });

  test('a corrected day changes later headings and no earlier one', async () => {
    await renderHome({ rotation: buildRotation({ unit: 'day', length: 6 }) });

    await pressControl('Thursday 11 March, Day 4');
    await pressControl('Day 4');
    await pressControl('Day 1', 'radio');

    expect(screen.getAllByText(/^Day \d$/).map(({ children }) => children[0])).toEqual([
      'Day 1',
      'Day 2',
      'Day 3',
      'Day 1',
      'Day 2',
    ]);
  });
});

describe('term', () => {
  test('tags a week with its number', async () => {
    await renderHome({ term: { startDate: '2027-02-24', endDate: null } });

    expect(screen.getByText('Week 3')).toBeOnTheScreen();
  });

  test('counts down to the first day', async () => {
    await renderHome({ term: { startDate: '2027-03-22', endDate: null } });

    expect(screen.getByText('D-12 until school')).toBeOnTheScreen();
  });

  test('keeps the classes editable before the first day', async () => {
    await renderHome({ term: { startDate: '2027-03-22', endDate: null } });

    await pressControl('Math, Friday 09:00–09:50, Room 3, No school');

    expect(screen.getByDisplayValue('Math')).toBeOnTheScreen();
  });

  test('shows an exam in a vacation as the current class', async () => {
    const exam = buildSession({ subject: 'Exam', date: '2027-03-10', startMin: 660 });
    await renderHome({ sessions: [MATH, exam], vacation: { startDate: '2027-03-08', resumeDate: '2027-03-22' } });

    expect(screen.getByText('18 min left')).toBeOnTheScreen();
  });

  test('offers the next term after the last day', async () => {
    await renderHome({ term: { startDate: null, endDate: '2027-02-26' } });

    expect(screen.getByRole('button', { name: /The term is over/ })).toHaveTextContent(/Set up the next term/);
  });
});

test('names a day off in place of its classes', async () => {
  await renderHome({
    sessions: [MATH, buildSession({ subject: 'Art', weekday: 4 })],
    daysOff: [buildDaysOff('2027-03-12', '2027-03-12', 'Staff day')],
  });

  expect(screen.getByRole('button', { name: 'Staff day, Friday' })).toBeOnTheScreen();
  expect(screen.queryByText('Math')).toBeNull();
});

test('prints the real time in a block on a day with other times', async () => {
  const bellSchedules = [
    buildBellSchedule(['09:00-09:50']),
    buildBellSchedule(['10:30-11:10'], { id: 'late', name: 'Late', weekdays: [5] }),
  ];
  await renderHome({ bellSchedules, sessions: [buildSession({ weekday: 5, periods: [0] })] });

  expect(screen.getByRole('button', { name: /^Math, Friday 10:30–11:10/ })).toHaveTextContent(/^10:30/);
});
