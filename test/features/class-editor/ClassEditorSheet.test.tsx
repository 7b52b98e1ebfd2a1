import { buildBellSchedule } from '@test/support/builders';
import { advanceTime, enterText, pressControl } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { FRIDAY_MATH, MATH, openEditor } from './open-editor';

describe('adding', () => {
  test('a free cell opens the editor with its day and time', async () => {
    const { getSessions } = await openEditor('Free, Tuesday 11:00');

    enterText('Subject', 'Art');
    await pressControl('Save');

    expect(getSessions()[2]).toMatchObject({ subject: 'Art', recurrence: { weekday: 2 }, time: { startMin: 660 } });
  });

  test('creates one class for each chosen weekday', async () => {
    const { getSessions } = await openEditor('Free, Tuesday 11:00');

    enterText('Subject', 'Art');
    await pressControl('Thursday', 'checkbox');
    await pressControl('Save');

    expect(getSessions().slice(2)).toMatchObject([{ recurrence: { weekday: 2 } }, { recurrence: { weekday: 4 } }]);
  });

  test('a known subject fills in its location, teacher and colour', async () => {
    const { getSessions } = await openEditor('Free, Tuesday 11:00');

    await pressControl('Math', 'radio');
    await pressControl('Save');

    expect(getSessions()[2]).toMatchObject({ location: 'Room 3', teacher: 'Head of maths', color: '#C3ABFF' });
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

  test('a period chip puts the class in that period', async () => {
    const bellSchedules = [buildBellSchedule(['09:00-10:20', '10:35-11:30'])];
    const { getSessions } = await openEditor('Add class', { bellSchedules, firstPeriodNumber: 0 });

    enterText('Subject', 'Art');
    await pressControl('Tuesday', 'checkbox');
    await pressControl('Period 1', 'radio');
    expect(screen.getByText('10:35–11:30')).toBeOnTheScreen();
    await pressControl('Save');

    expect(getSessions()[2].time).toEqual({ kind: 'periods', firstIndex: 1, lastIndex: 1 });
  });

  test('a start time that follows an end time keeps that end', async () => {
    await openEditor('Add class');

    await pressControl('End time');
    await pressControl('12:00', 'radio');
    await pressControl('Done');
    await pressControl('Other start time');
    await pressControl('11:00', 'radio');
    await pressControl('Done');

    expect(screen.getByText('11:00–12:50')).toBeOnTheScreen();
  });

  test('an overlap names its day when several are chosen', async () => {
    await openEditor('Free, Tuesday 09:00');

    enterText('Subject', 'Art');
    await pressControl('Friday', 'checkbox');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Math 09:00–10:20. Both meet on Friday.');
  });

  test('a double tap on Save saves once and shows no error', async () => {
    const { getSessions } = await openEditor('Free, Tuesday 11:00');
    enterText('Subject', 'Art');

    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));

    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime();
    expect(getSessions()).toHaveLength(3);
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

describe('deleting', () => {
  test('purges the class after five seconds', async () => {
    const { getData } = await openEditor(/^Math, Monday/);
    await pressControl('Delete');

    await advanceTime(5000);

    expect(getData().timetables[0]).toMatchObject({ schedule: { sessions: [FRIDAY_MATH] }, deletedSessions: [] });
  });

  test('each of two quick deletions can be undone', async () => {
    const { getSessions } = await openEditor(/^Math, Monday/);
    await pressControl('Delete');
    await pressControl(/^Math, Friday/);
    await pressControl('Delete');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(new Set(getSessions())).toEqual(new Set([MATH, FRIDAY_MATH]));
  });

  test('Undo says why a class cannot return to a refilled slot', async () => {
    await openEditor(/^Math, Monday/);
    await pressControl('Delete');
    await pressControl('Free, Monday 09:00');
    enterText('Subject', 'Art');
    await pressControl('Save');

    await pressControl('Undo');

    expect(screen.getByText("Couldn't restore Math. Overlaps Art 09:00–10:00.")).toBeOnTheScreen();
  });
});
