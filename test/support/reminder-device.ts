import { createFakeAdapters } from '@test/fakes/adapters';
import { createFakeNotifeeModule } from '@test/fakes/notifee-module';
import { createFakeReminderRenewer } from '@test/fakes/reminder-renewer';

import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { getLocalDate, listDates } from '@/domain/time/date';
import { createAppStore } from '@/store/app-store';
import { registerReminderEventHandler } from '@/store/reminder-events';

import { formatLocalTime } from './reminder-builders';

// Each simulated process would otherwise build a widget snapshot.
jest.mock('@/store/widget-sync', () => ({ createWidgetSync: () => async () => {} }));

/** Loads notifee and the adapter anew, because notifee reads `Platform.OS` when it is imported. */
function loadNativeModules(platform, nativeModule, renewer, { storage, deviceInfo }) {
  const headlessTasks = {};
  const foregroundListeners = {};
  jest.doMock('@/platform/native/storage', () => ({ createStorage: () => storage }));
  jest.doMock('react-native-localize', () => ({ getTimeZone: () => deviceInfo.getTimeZoneId() }));
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    NativeModules: { NotifeeApiModule: nativeModule },
    TurboModuleRegistry: { getEnforcing: () => renewer },
    AppRegistry: { registerHeadlessTask: (name, getTask) => (headlessTasks[name] = getTask) },
    NativeEventEmitter: jest.fn(() => ({ addListener: (name, listener) => (foregroundListeners[name] = listener) })),
  }));
  jest.resetModules();
  const { EventType } = require('@notifee/react-native');
  const eventName = 'app.notifee.notification-event';
  return {
    createScheduler: require('@/platform/native/scheduler').createScheduler,
    runHeadlessTask: (type, notification) =>
      headlessTasks[eventName]()({ type: EventType[type], detail: { notification } }),
    emitForegroundEvent: (type, notification) =>
      foregroundListeners[eventName]({ type: EventType[type], detail: { notification } }),
  };
}

/** Simulates a device on which the real store, scheduler adapter and notifee JavaScript run. Times are local. */
export function createReminderDevice(platform, { data, time }) {
  const adapters = createFakeAdapters({ platform, now: new Date(time) });
  const { clock, storage } = adapters;
  const system = createFakeNotifeeModule(platform);
  const renewer = createFakeReminderRenewer(system);
  const { createScheduler, runHeadlessTask, emitForegroundEvent } = loadNativeModules(
    platform,
    system,
    renewer,
    adapters,
  );
  Object.assign(storage.entries, encodeStorage(data));
  jest.spyOn(Date, 'now').mockImplementation(() => clock.now.getTime());

  function startProcess() {
    const scheduler = createScheduler();
    const store = createAppStore({ ...adapters, scheduler });
    registerReminderEventHandler(store, scheduler);
    return store;
  }

  async function emitBackgroundEvent(type) {
    startProcess();
    await runHeadlessTask(type);
  }

  /** Advances the clock with the app closed, and returns the displayed notifications. The process ends each night. */
  async function advanceTo(endTime) {
    const deliveries = [];
    const endInstant = new Date(endTime);
    for (let entry = system.findNextTrigger(); entry?.dueAt <= endInstant; entry = system.findNextTrigger()) {
      const isFirstOfDay = new Date(entry.dueAt).getDate() !== clock.now.getDate();
      clock.now = new Date(entry.dueAt);
      if (!system.fireTrigger(entry)) continue;
      deliveries.push({
        time: formatLocalTime(clock.now),
        title: entry.notification.title,
        body: entry.notification.body,
      });
      if (platform === 'android')
        await (isFirstOfDay ? emitBackgroundEvent('DELIVERED') : runHeadlessTask('DELIVERED'));
    }
    clock.now = endInstant;
    return deliveries;
  }

  return {
    system,
    renewer,
    clock,
    deviceInfo: adapters.deviceInfo,
    storage,
    createScheduler,
    emitBackgroundEvent,
    emitForegroundEvent,
    async launchApp() {
      const store = startProcess();
      await store.loadState();
      await store.syncAll();
      return store;
    },
    advanceTo,
    /** Like `advanceTo`, while iOS runs one renewal a day at `renewalTime`. */
    async advanceWithRenewalsTo(endTime, renewalTime = '00:01') {
      const deliveries = [];
      for (const date of listDates({ startDate: getLocalDate(clock.now), endDate: endTime.slice(0, 10) })) {
        const time = `${date}T${renewalTime}`;
        if (time < formatLocalTime(clock.now) || time > endTime) continue;
        deliveries.push(...(await advanceTo(time)));
        await renewer.renewReminders();
      }
      return [...deliveries, ...(await advanceTo(endTime))];
    },
  };
}
