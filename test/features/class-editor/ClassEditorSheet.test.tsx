import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const MATH = buildSession({ teacher: 'Head of maths', color: '#C3ABFF', durationMin: 80 });
const FRIDAY_MATH = buildSession({ ...MATH, id: 'friday-math', weekday: 5 });

async function openEditor(controlName, dataFields = {}) {
  const app = await renderApp({ data: buildData({ sessions: [MATH, FRIDAY_MATH], ...dataFields }) });
  await pressControl(controlName);
  return app;
}

describe('adding', () => {
  test('a free cell opens the editor with its day and time', async () => {
    const { getData } = await openEditor('Free, Tuesday 11:00');

    enterText('Subject', 'Art');
    await pressControl('Save');

    expect(getData().sessions[2]).toMatchObject({ subject: 'Art', weekday: 2, startMin: 660 });
  });

  test('creates one class for each chosen weekday', async () => {
    const { getData } = await openEditor('Free, Tuesday 11:00');

    enterText('Subject', 'Art');
    await pressControl('Thursday', 'checkbox');
    await pressControl('Save');

    expect(getData().sessions.slice(2)).toMatchObject([{ weekday: 2 }, { weekday: 4 }]);
  });

  test('a known subject fills in its location, teacher and colour', async () => {
    const { getData } = await openEditor('Free, Tuesday 11:00');

    await pressControl('Math', 'radio');
    await pressControl('Save');

    expect(getData().sessions[2]).toMatchObject({ location: 'Room 3', teacher: 'Head of maths', color: '#C3ABFF' });
  });

  test('typing past a known subject clears its location', async () => {
    await openEditor('Add class');

    enterText('Subject', 'Math');
    enterText('Subject', 'Math club');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
  });

  test('offers a length that the timetable already uses', async () => {
    await openEditor('Add class');

    expect(screen.getByRole('radio', { name: '80 min' })).toBeOnTheScreen();
  });

  test('a period chip sets the start and the length', async () => {
    const periods = [
      { startMin: 540, durationMin: 80 },
      { startMin: 635, durationMin: 55 },
    ];
    await openEditor('Add class', { timetables: [buildTimetable({ periods })] });

    await pressControl('Period 2', 'radio');

    expect(screen.getByText('10:35–11:30')).toBeOnTheScreen();
  });

  test('a double tap on Save saves once and shows no error', async () => {
    const { getData } = await openEditor('Free, Tuesday 11:00');
    enterText('Subject', 'Art');

    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));

    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime();
    expect(getData().sessions).toHaveLength(3);
  });

  test.each([
    ['', 'Enter a subject.'],
    ['Art', 'Choose at least one day.'],
  ])('saving the subject "%s" without a day shows "%s"', async (subject, expectedMessage) => {
    await openEditor('Add class');

    enterText('Subject', subject);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('asks before it discards typed text', async () => {
    await openEditor('Add class');
    enterText('Subject', 'Art');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a new location applies to one class by default', async () => {
    const { getData } = await openEditor(/^Math, Monday/);

    enterText('Location', 'Lab');
    await pressControl('Save');

    expect(getData().sessions).toMatchObject([{ location: 'Lab' }, { location: 'Room 3' }]);
  });

  test('a new location can apply to every class of the subject', async () => {
    const { getData } = await openEditor(/^Math, Monday/);

    enterText('Location', 'Lab');
    await pressControl('Use for every Math class', 'switch');
    await pressControl('Save');

    expect(getData().sessions).toMatchObject([{ location: 'Lab' }, { location: 'Lab' }]);
  });

  test('a new colour applies to every class of the subject by default', async () => {
    const { getData } = await openEditor(/^Math, Monday/);

    await pressControl('Colour');
    await pressControl('Pink', 'radio');
    await pressControl('Save');

    expect(getData().sessions).toMatchObject([{ color: '#FFA8D0' }, { color: '#FFA8D0' }]);
  });

  test.each([
    [[], ['2027-03-15']],
    [['2027-03-15'], []],
  ])('the skip switch changes the skipped dates from %j to %j', async (excludedDates, expected) => {
    const { getData } = await openEditor(/^Math, Monday/, { sessions: [{ ...MATH, excludedDates }] });

    await pressControl('Skip Mon 15 March', 'switch');
    await pressControl('Save');

    expect(getData().sessions[0].excludedDates).toEqual(expected);
  });
});

describe('deleting', () => {
  test('purges the class after five seconds', async () => {
    const { getData } = await openEditor(/^Math, Monday/);
    await pressControl('Delete');

    await advanceTime(5000);

    expect(getData().sessions).toEqual([FRIDAY_MATH]);
  });

  test('each of two quick deletions can be undone', async () => {
    const { getData } = await openEditor(/^Math, Monday/);
    await pressControl('Delete');
    await pressControl(/^Math, Friday/);
    await pressControl('Delete');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(getData().sessions).toEqual([MATH, FRIDAY_MATH]);
  });

  test('Undo says why a class cannot return to a refilled slot', async () => {
    await openEditor(/^Math, Monday/);
    await pressControl('Delete');
    await pressControl('Free, Monday 09:00');
    enterText('Subject', 'Art');
    await pressControl('Save');

    await pressControl('Undo');

    expect(screen.getByText("Couldn't restore Math. Overlaps Art 09:00–09:50.")).toBeOnTheScreen();
  });
});
