import {
  buildBellSchedule,
  buildData,
  buildDaysOff,
  buildRotation,
  buildSession,
  buildTimetable,
} from '@test/support/builders';
import { buildRemindedData, buildSchoolWeek, formatLocalTime } from '@test/support/reminder-builders';
import { createReminderDevice } from '@test/support/reminder-device';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { getLocalInstant, listDates } from '@/domain/time/date';

/** The clocks go back on 31 October. */
const term = { startDate: '2027-10-04', endDate: '2027-11-19' };
const LAUNCH_TIME = '2027-10-03T20:00';
const LAST_DATE = '2027-12-17';

const WEEK_OFF = { term, sessions: buildSchoolWeek(), daysOff: [buildDaysOff('2027-10-25', '2027-10-29')] };
const TWO_WEEKS = {
  term,
  rotation: buildRotation(),
  sessions: [0, 1].flatMap((index) => buildSchoolWeek({ rotationIndexes: [index], location: `Room ${index}` })),
};
const DAY_ROTATION = {
  term,
  rotation: buildRotation({ unit: 'day', length: 3, pausesOverBreaks: true }),
  bellSchedules: [
    buildBellSchedule(['09:00-10:20', '10:30-11:50']),
    buildBellSchedule(['10:00-10:50', '11:00-11:50'], { id: 'late', name: 'Late start', weekdays: [3] }),
  ],
  daysOff: [buildDaysOff('2027-11-01')],
  dayOverrides: [{ date: '2027-11-06', sourceDate: '2027-11-02', bellScheduleId: 'late' }],
  sessions: [...'ABCDEF'].map((subject, index) =>
    buildSession({ subject, rotationIndex: index % 3, periods: [index % 2] }),
  ),
};
const COURSES = {
  term,
  sessions: [
    buildSession({ cancelledDates: ['2027-11-01'], overrides: [{ date: '2027-10-25', location: 'Room 9' }] }),
    buildSession({ subject: 'Art', startMin: 1200, dateRanges: [{ startDate: '2027-10-04', endDate: '2027-10-31' }] }),
    buildSession({ subject: 'Music', weekday: 4, dateRanges: [{ startDate: '2027-11-01', endDate: '2027-11-19' }] }),
    buildSession({ subject: 'Exam', date: '2027-12-06' }),
  ],
};

const SCENARIOS = [
  ['A/B weeks', buildData(TWO_WEEKS)],
  ['a week off that was entered three weeks ahead', buildData(WEEK_OFF)],
  ['a rotation by day with other bell times', buildData(DAY_ROTATION)],
  ['courses with dated changes and an exam', buildData(COURSES)],
  [
    'two children',
    buildRemindedData([
      buildTimetable({ label: 'Older', ...WEEK_OFF }),
      buildTimetable({ id: 'younger', label: 'Younger', ...DAY_ROTATION }),
    ]),
  ],
];

/** Returns the time of the reminder, the subject and the location of every class. */
function listExpectedLines({ timetables }) {
  return timetables
    .flatMap(({ schedule }) =>
      listDates({ startDate: term.startDate, endDate: LAST_DATE }).map((date) => resolveDay(schedule, date)),
    )
    .flatMap(({ date, occurrences }) =>
      occurrences.map(
        ({ startMin, subject, location }) =>
          `${formatLocalTime(getLocalInstant(date, startMin - 10))} ${subject} ${location}`,
      ),
    )
    .sort();
}

/** The title has a subject for each line of the body. A line that has no start time and location is returned whole. */
function listDeliveredLines(deliveries) {
  const findLocation = (line) => /at \d\d:\d\d · (Room \d)/.exec(line)?.[1] ?? line;
  return deliveries
    .flatMap(({ time, title, body }) =>
      body.split(/\n|<br>/).map((line, index) => `${time} ${title.split(' · ')[index]} ${findLocation(line)}`),
    )
    .sort();
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', 'android', undefined],
  ['ios with a renewal after each midnight', 'ios', '00:01'],
  ['ios with a renewal in the minute of a delivery', 'ios', '08:50'],
  ['ios with a renewal each evening', 'ios', '19:30'],
])('on %s, with the app never opened', (_name, platform, renewalTime) => {
  async function simulateTerm(data) {
    const device = createReminderDevice(platform, { data, time: LAUNCH_TIME });
    await device.launchApp();
    const endTime = `${LAST_DATE}T23:59`;
    return listDeliveredLines(
      await (renewalTime ? device.advanceWithRenewalsTo(endTime, renewalTime) : device.advanceTo(endTime)),
    );
  }

  test.each(SCENARIOS)('reminds once of each class, and of nothing else, for %s', async (_scenario, data) => {
    expect(await simulateTerm(data)).toEqual(listExpectedLines(data));
  });

  test('continues to the end of the term after a vacation', async () => {
    const data = buildData({
      term,
      sessions: buildSchoolWeek(),
      vacation: { startDate: '2027-10-03', resumeDate: '2027-10-18' },
    });

    expect(await simulateTerm(data)).toEqual([
      '2027-10-17T19:00 School starts tomorrow Tap to see the timetable.',
      ...listExpectedLines(data),
    ]);
  });
});

describe('on ios, after renewals have begun', () => {
  const data = buildData(TWO_WEEKS);

  async function launchAndRenew() {
    const device = createReminderDevice('ios', { data, time: LAUNCH_TIME });
    await device.launchApp();
    return { device, deliveries: await device.advanceWithRenewalsTo('2027-10-20T12:00') };
  }

  test('a launch of the app doubles no reminder', async () => {
    const { device, deliveries } = await launchAndRenew();

    await device.launchApp();
    deliveries.push(...(await device.advanceWithRenewalsTo(`${LAST_DATE}T23:59`)));

    expect(listDeliveredLines(deliveries)).toEqual(listExpectedLines(data));
  });

  test('the last reminder asks for a tap when the renewals stop', async () => {
    const { device } = await launchAndRenew();

    const deliveries = await device.advanceTo(`${LAST_DATE}T23:59`);

    expect(deliveries.filter(({ body }) => body.includes('Tap to keep'))).toEqual([deliveries.at(-1)]);
  });
});
