// Jest's `Date` stays in Berlin, as Hermes's does when the app was launched there.
import { createFakeScheduler } from '@test/fakes/scheduler';
import { getTimeZone } from 'react-native-localize';

import { createZoneCorrectedClock, createZoneCorrectedScheduler } from '@/platform/native/time-zone-correction';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn(() => 'Europe/Berlin') }));

test.each([
  ['Europe/Berlin', '2027-03-10T17:30:15'],
  ['Asia/Seoul', '2027-03-11T01:30:15'],
  ['America/New_York', '2027-03-10T11:30:15'],
  ['Unknown/Zone', '2027-03-10T17:30:15'],
])('with the device in %s, the clock reads %s', (zoneId, expectedLocalTime) => {
  jest.useFakeTimers({ now: new Date('2027-03-10T16:30:15Z') });
  getTimeZone.mockReturnValue(zoneId);

  expect(createZoneCorrectedClock().getNow()).toEqual(new Date(expectedLocalTime));
});

test.each([
  ['Europe/Berlin', '2027-03-15T08:50+01:00'],
  ['Asia/Seoul', '2027-03-15T08:50+09:00'],
  ['America/New_York', '2027-03-15T08:50-04:00'],
])('with the device in %s, a reminder for 08:50 is scheduled at %s', async (zoneId, expectedInstant) => {
  const scheduler = createFakeScheduler();
  getTimeZone.mockReturnValue(zoneId);

  await createZoneCorrectedScheduler(scheduler).replaceReminders([{ timestamp: Date.parse('2027-03-15T08:50') }]);

  expect(scheduler.reminders).toEqual([{ timestamp: Date.parse(expectedInstant) }]);
});
