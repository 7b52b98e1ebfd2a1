import { buildRotation, buildSession } from '@test/support/builders';
import { enterText, pressControl } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { FRIDAY_MATH, openEditor } from './open-editor';

const TERM = { startDate: '2027-03-01', endDate: '2027-06-18' };
const FIRST_HALF = [{ startDate: '2027-03-01', endDate: '2027-04-25' }];
const SIX_DAYS = buildRotation({ unit: 'day', length: 6 });

async function fillMondayArt() {
  await openEditor('Add class', { term: TERM, sessions: [buildSession({ dateRanges: FIRST_HALF }), FRIDAY_MATH] });
  enterText('Subject', 'Art');
  await pressControl('Monday', 'checkbox');
}

test('a course of the second half shares a slot, and home goes to its first week', async () => {
  await fillMondayArt();

  await pressControl(/^Weeks/);
  await pressControl('2nd half', 'radio');
  await pressControl('Done');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Monday 26 April' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Art, Monday/ })).toBeOnTheScreen();
});

test('an overlap with a course names the shared weeks', async () => {
  await fillMondayArt();

  await pressControl(/^Weeks/);
  await pressControl(/^Week 8,/, 'checkbox');
  await pressControl(/^Week 9,/, 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Math 09:00–09:50. Both meet on Monday, Week 8.');
});

test('a class can have a last date without a term', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/);

  await pressControl(/^Weeks/);
  await pressControl(/^Last date/);
  await pressControl('Monday 22 March', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  expect(getSessions()[0].recurrence.dateRanges).toEqual([{ startDate: '2027-03-08', endDate: '2027-03-22' }]);
});

test("weeks can be chosen by number after the term's first day is set in the editor", async () => {
  const { getData } = await openEditor(/^Math, Monday/);
  for (const name of [/^Weeks/, /^Choose weeks by number/]) await pressControl(name);

  for (const name of ['Monday 1 March', /^Week 3,/]) await pressControl(name, 'checkbox');
  for (const name of ['Done', 'Save']) await pressControl(name);

  expect(getData().timetables[0].schedule).toMatchObject({
    term: { startDate: '2027-03-01' },
    sessions: [{ recurrence: { dateRanges: [{ startDate: '2027-03-15', endDate: '2027-03-21' }] } }, FRIDAY_MATH],
  });
});

test('a class of week A is not said to meet every Monday', async () => {
  await openEditor(/^Math, Monday/, {
    rotation: buildRotation(),
    sessions: [buildSession({ rotationIndexes: [0] }), FRIDAY_MATH],
  });

  expect(screen.getByRole('radio', { name: 'Repeating' })).toBeChecked();
});

test('a class can be in two of four weeks', async () => {
  const { getSessions } = await openEditor('Free, Tuesday 11:00', { rotation: buildRotation({ length: 4 }) });

  enterText('Subject', 'Art');
  await pressControl('Week C', 'checkbox');
  await pressControl('Save');

  expect(getSessions()[2].recurrence).toMatchObject({ weekday: 2, rotationIndexes: [0, 2] });
});

test('a free cell of a rotation by day gives its rotation day', async () => {
  const { getSessions } = await openEditor('Free, Tuesday 11:00', { rotation: SIX_DAYS });

  enterText('Subject', 'Art');
  await pressControl('Save');

  expect(getSessions()[2].recurrence).toMatchObject({ kind: 'rotationDay', rotationIndex: 1 });
});

test('a club in a rotation by day can be on a weekday', async () => {
  const { getSessions } = await openEditor('Free, Tuesday 11:00', { rotation: SIX_DAYS });

  enterText('Subject', 'Chess');
  await pressControl('Tuesday', 'checkbox');
  await pressControl('Save');

  expect(getSessions().slice(2)).toMatchObject([{ recurrence: { kind: 'weekday', weekday: 2 } }]);
});
