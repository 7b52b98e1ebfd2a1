import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession } from '@test/support/builders';
import fc from 'fast-check';

import { findTimetableError } from '@/domain/formats/backup/consistency';
import { decodeStorage } from '@/domain/formats/storage/storage-format';
import { planReminders } from '@/domain/reminders/plan-reminders';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

import { launchDevice, listRecordIds } from './simulated-device';
import { USER_EDITS } from './user-edits';

function clearStorageFailures(device) {
  Object.assign(device.adapters.storage, { isReadFailing: false, isWriteFailing: false });
}

const DEVICE_EVENTS = {
  undo: (device) => device.undo(),
  finishJobs: (device) => device.finishJobs(),
  returnLater: (device, index) => device.returnAfterDays(1 + index),
  restart: (device) => device.restart(false),
  restartWithFailingReads: (device) => device.restart(true),
  failWrites: (device) => void (device.adapters.storage.isWriteFailing = true),
  repairStorage: clearStorageFailures,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom('addClass', 'undo') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(USER_EDITS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(DEVICE_EVENTS)) },
  ),
  index: fc.nat(29),
});

async function runSequence(steps) {
  const device = await launchDevice(buildData({ sessions: [buildSession(), buildSession({ weekday: 2 })] }));
  const consistencyErrors = [];
  for (const { name, index } of steps) {
    device.recordSavedIds();
    await (name in USER_EDITS ? device.applyUserEdit(USER_EDITS[name], index) : DEVICE_EVENTS[name](device, index));
    consistencyErrors.push(findTimetableError(device.getData().timetables, { allowsOverlap: true }));
  }
  expect(consistencyErrors).toEqual(steps.map(() => null));
  clearStorageFailures(device);
  await device.store.loadState();
  await device.finishJobs();
  return device;
}

function expectNoDataLoss({ adapters, getData, savedIds, removedIds }) {
  const expectedIds = [...savedIds].filter((id) => !removedIds.has(id));
  expect(listRecordIds(getData())).toEqual(expect.arrayContaining(expectedIds));
  expect(decodeStorage(adapters.storage.entries)).toEqual({ data: getData(), isDamaged: false });
}

async function expectSynchronizedOutputs({ adapters, store }) {
  const { data, localizer } = store.state.getState();
  const { now } = adapters.clock;
  expect(adapters.scheduler.reminders).toEqual(
    (await planReminders(data, { now, localizer, replansOnDelivery: false })).reminders,
  );
  const serializeSnapshot = (snapshot) => JSON.stringify({ ...snapshot, generatedAt: null });
  expect(serializeSnapshot(adapters.widgetBridge.snapshot)).toBe(
    serializeSnapshot(await buildWidgetSnapshot(data, now, localizer)),
  );
}

test('500 random sequences of edits, restarts and storage failures end in a whole and synchronised state', async () => {
  allowLoggedErrors();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }), async (steps) => {
      const device = await runSequence(steps);

      expectNoDataLoss(device);
      await expectSynchronizedOutputs(device);
    }),
    { seed: 1, numRuns: 500 },
  );
}, 600_000);
