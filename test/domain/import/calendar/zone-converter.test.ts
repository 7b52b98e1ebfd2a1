import { createZoneConverter } from '@/domain/import/calendar/zone-converter';

const parseMinute = (time) => Date.parse(`${time}Z`) / 60_000;

test.each([
  ['Asia/Seoul', '2027-03-15T22:00'],
  ['America/New_York', '2027-03-15T09:00'],
])('converts UTC to the device zone %s, whatever zone the process started in', (deviceZoneId, expectedTime) => {
  const convertMinute = createZoneConverter(new Map(), deviceZoneId);

  expect(convertMinute(parseMinute('2027-03-15T13:00'), 'UTC', null)).toBe(parseMinute(expectedTime));
});
