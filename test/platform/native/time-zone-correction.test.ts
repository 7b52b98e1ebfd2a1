// Jest's `Date` stays in Berlin, as Hermes's does when the app was launched there.
import { getTimeZone } from 'react-native-localize';

import { createZoneCorrectedClock } from '@/platform/native/time-zone-correction';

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
