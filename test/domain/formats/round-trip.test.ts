import { buildData, buildRotation, buildSchedule, buildSession, NOW } from '@test/support/builders';
import { buildLink, readPayload } from '@test/support/links';
import { listAllOccurrences, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import fc from 'fast-check';

import { decodeBackup, encodeBackup } from '@/domain/formats/backup/backup-file';
import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { decodeStorage, encodeStorage } from '@/domain/formats/storage/storage-format';

const SHARED_FIELDS = ['startMin', 'durationMin', 'subject', 'location', 'color', 'isTest'];

function checkSchedules(checkSchedule) {
  fc.assert(fc.property(scheduleArbitrary, checkSchedule), { seed: 20270310, numRuns: 100 });
}

function sendByLink(schedule) {
  return decodeShareLink(buildLink(schedule)).value.schedule;
}

test('any schedule survives storage whole', () => {
  checkSchedules((schedule) => {
    const data = buildData({ ...schedule, baseline: { ...schedule, vacation: null } });

    expect(decodeStorage(encodeStorage(data))).toEqual({ data, isDamaged: false });
  });
});

test('any schedule survives a backup whole', () => {
  checkSchedules((schedule) => {
    const data = buildData({ ...schedule, label: '첫째', settings: { leadMin: 30 } });

    expect(decodeBackup(encodeBackup(data, NOW).value).value).toEqual({ createdAt: NOW.toISOString(), data });
  });
});

test('any schedule has the same occurrences after a link', () => {
  checkSchedules((schedule) => {
    expect(listAllOccurrences(sendByLink(schedule), SHARED_FIELDS)).toEqual(
      listAllOccurrences(schedule, SHARED_FIELDS),
    );
  });
});

test('a schedule that is one feature away from version 1 has the same occurrences after a link', () => {
  checkSchedules((schedule) => {
    const sessions = [buildSession({ weekday: 3, rotationIndexes: schedule.rotation?.unit === 'week' ? [1] : null })];
    for (const names of [['term'], ['vacation'], ['rotation', 'daysOff'], ['bellSchedules', 'dayOverrides']]) {
      const rotation = schedule.rotation && buildRotation();
      const sent = buildSchedule({
        sessions,
        rotation,
        ...Object.fromEntries(names.map((name) => [name, schedule[name]])),
      });

      expect(listAllOccurrences(sendByLink(sent), SHARED_FIELDS)).toEqual(listAllOccurrences(sent, SHARED_FIELDS));
    }
  });
});

test('no link holds a teacher or a note', () => {
  checkSchedules((schedule) => {
    expect(readPayload(buildLink(schedule))).not.toMatch(/Head of maths|ruler/);
  });
});
