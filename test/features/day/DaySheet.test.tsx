import { buildBellSchedule, buildData, buildDaysOff, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { resolveDay } from '@/domain/schedule/resolve-day';

const THURSDAY = '2027-03-11';
const FRIDAY = '2027-03-12';
const SESSIONS = [buildSession({ weekday: 4 }), buildSession({ subject: 'Art', weekday: 5 })];
const FOLLOWS_FRIDAY = { date: THURSDAY, sourceDate: FRIDAY, bellScheduleId: null };

async function openThursday(fields = {}) {
  const { getData } = await renderApp({ data: buildData({ sessions: SESSIONS, ...fields }) });
  await pressControl(/^Thursday 11 March/);
  const getSchedule = () => getData().timetables[0].schedule;
  const listSubjects = (date) => resolveDay(getSchedule(), date).occurrences.map(({ subject }) => subject);
  return { getSchedule, listSubjects };
}

test('the card opens the day of the class that it names', async () => {
  await renderApp({ data: buildData({ sessions: SESSIONS }) });

  await pressControl(/Next: Math, tomorrow/);

  expect(screen.getByRole('heading', { name: 'Tomorrow, Thursday 11 March' })).toBeOnTheScreen();
});

test('counts only the classes that happen', async () => {
  await openThursday({
    sessions: [...SESSIONS, buildSession({ weekday: 4, startMin: 600, cancelledDates: [THURSDAY] })],
  });

  expect(screen.getByText('1 class · 09:00–09:50')).toBeOnTheScreen();
});

test('lists the replaced room, the new room and both notes', async () => {
  const overrides = [{ date: THURSDAY, location: 'Library', note: 'Chapter 4' }];
  await openThursday({ sessions: [buildSession({ weekday: 4, note: 'Calculator', overrides })] });

  expect(screen.getByText('Room 3 Library · Chapter 4 · Calculator')).toBeOnTheScreen();
});

test('offers other times only with periods', async () => {
  await openThursday();

  expect(screen.queryByText('Other times')).toBeNull();
});

describe('No school', () => {
  test('closes only that date', async () => {
    const { listSubjects } = await openThursday();

    await pressControl('No school');

    expect([THURSDAY, FRIDAY].map(listSubjects)).toEqual([[], ['Art']]);
  });

  test('can be undone at once', async () => {
    const { listSubjects } = await openThursday();
    await pressControl('No school');

    await pressControl('Undo');

    expect(listSubjects(THURSDAY)).toEqual(['Math']);
  });

  test('can be undone later, for one date of a range', async () => {
    const { listSubjects } = await openThursday({ daysOff: [buildDaysOff('2027-03-05', THURSDAY)] });

    await pressControl('Restore classes');

    expect(['2027-03-05', THURSDAY].map(listSubjects)).toEqual([[], ['Math']]);
  });

  test('returns a holiday that followed another date to its name', async () => {
    const { getSchedule } = await openThursday({
      daysOff: [buildDaysOff(THURSDAY, THURSDAY, 'Staff day')],
      dayOverrides: [FOLLOWS_FRIDAY],
    });

    await pressControl('No school');

    expect(resolveDay(getSchedule(), THURSDAY).closure.name).toBe('Staff day');
  });
});

describe('Follow a day', () => {
  test('gives the date the classes of another', async () => {
    const { listSubjects } = await openThursday();

    await pressControl('Follow a day');
    await pressControl('Friday 12 March', 'checkbox');

    expect(listSubjects(THURSDAY)).toEqual(['Art']);
  });

  test('gives a Saturday without a column the classes of a holiday', async () => {
    await openThursday({ daysOff: [buildDaysOff(FRIDAY)] });

    await pressControl('Follow a day');
    await pressControl('Sat 13 March', 'radio');
    await pressControl('Friday 12 March', 'checkbox');

    expect(screen.getByRole('button', { name: /^Art, Saturday/ })).toBeOnTheScreen();
  });

  test('stores nothing for an open date that follows itself', async () => {
    const { getSchedule } = await openThursday({ dayOverrides: [FOLLOWS_FRIDAY] });

    await pressControl('Follow a day');
    await pressControl('Thursday 11 March', 'checkbox');

    expect(getSchedule().dayOverrides).toEqual([]);
  });

  test('can be undone later', async () => {
    const { listSubjects } = await openThursday({ dayOverrides: [FOLLOWS_FRIDAY] });

    await pressControl('Restore classes');

    expect(listSubjects(THURSDAY)).toEqual(['Math']);
  });
});

test('restoring the times keeps the followed date', async () => {
  const bellSchedules = [
    buildBellSchedule(['09:00-09:50']),
    buildBellSchedule(['11:00-11:40'], { id: 'late', name: 'Late' }),
  ];
  const { getSchedule } = await openThursday({
    bellSchedules,
    dayOverrides: [{ ...FOLLOWS_FRIDAY, bellScheduleId: 'late' }],
  });

  await pressControl('Restore times');

  expect(getSchedule().dayOverrides).toEqual([FOLLOWS_FRIDAY]);
});
