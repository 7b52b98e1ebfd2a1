import ICAL from 'ical.js';

import { createTimeZoneComponent } from '@/domain/formats/calendar-export/time-zone';

test('describes the clock change of the named zone, whatever zone the process started in', () => {
  const component = createTimeZoneComponent('America/New_York', { startDate: '2027-03-01', endDate: '2027-04-01' });

  expect(ICAL.stringify(component)).toContain('DTSTART:20270314T020000\r\nTZOFFSETFROM:-0500\r\nTZOFFSETTO:-0400');
});
