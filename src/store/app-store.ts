import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { getLocalDate } from '@/domain/time/date';
import { createInitialData } from '@/domain/timetable/app-data';
import { endExpiredVacations } from '@/domain/timetable/vacation';
import { createI18n } from '@/i18n/create-i18n';
import { createLocalizer } from '@/i18n/create-localizer';
import type { Adapters } from '@/platform/adapters';

import { type AppState, canReplaceOutputs, type StateStore } from './app-state';
import { createEditActions, type EditActions } from './edit-actions';
import { startMinuteTimer } from './minute-timer';
import { createStorageSync } from './persistence';
import { createReminderSync, type ReminderSync } from './reminder-sync';
import { createWidgetSync } from './widget-sync';

export type AppStore = EditActions & {
  state: StateStore;
  i18n: I18n;
  reminders: ReminderSync;
  /** Reads storage unless it is loaded, and writes any change. The outcome is `loadStatus` and `hasUnsavedData`. */
  loadState: () => Promise<void>;
  /** Resolves when storage, reminders and widgets have processed the current state. */
  syncAll: () => Promise<void>;
  clearFailures: () => void;
  /** Ends the offer of the recovery copy. */
  finishRecovery: () => void;
  /** Follows the clock, the locale and the foreground state. Returns a function that stops following them. */
  watchDevice: () => () => void;
};

export function createAppStore(adapters: Adapters): AppStore {
  const { appLifecycle, clock, deviceInfo } = adapters;
  let locale = deviceInfo.getLocale();
  const i18n = createI18n(locale.languageTag);
  const state = createStore<AppState>(() => ({
    data: createInitialData(i18n.t('common.defaultTimetableName'), clock.getNow()),
    loadStatus: 'loading',
    hasUnsavedData: false,
    hasPendingRecovery: false,
    failedJobs: [],
    now: clock.getNow(),
    localizer: createLocalizer(i18n, locale),
  }));

  const syncStorage = createStorageSync(state, adapters);
  const syncWidgets = createWidgetSync(state, adapters);
  const reminders = createReminderSync(state, adapters);

  async function syncAll(): Promise<void> {
    await Promise.all([syncStorage(), reminders.syncReminders(), syncWidgets()]);
  }

  state.subscribe((current, previous) => {
    const hasChanged = (select: (value: AppState) => unknown): boolean => select(current) !== select(previous);
    const haveTimetablesChanged = hasChanged(({ data }) => data.timetables) || hasChanged(canReplaceOutputs);
    if (hasChanged(({ data }) => data) || hasChanged(({ hasPendingRecovery }) => hasPendingRecovery))
      void syncStorage();
    if (hasChanged(canReplaceOutputs) || hasChanged(({ data }) => data.settings)) void reminders.syncReminders();
    else if (haveTimetablesChanged) void reminders.syncAfterEdits();
    if (haveTimetablesChanged || hasChanged(({ data }) => data.settings.activeTimetableId)) void syncWidgets();
  });

  function updateNow(): void {
    const now = clock.getNow();
    state.setState(({ data }) => ({ now, data: endExpiredVacations(data, getLocalDate(now)) }));
  }

  function updateLocale(): void {
    const currentLocale = deviceInfo.getLocale();
    if (shallow(currentLocale, locale)) return;
    locale = currentLocale;
    void i18n.changeLanguage(locale.languageTag);
    state.setState({ localizer: createLocalizer(i18n, locale) });
  }

  return {
    state,
    i18n,
    reminders,
    loadState: syncStorage,
    syncAll,
    clearFailures: () => state.setState({ failedJobs: [] }),
    finishRecovery: () => state.setState({ hasPendingRecovery: false }),
    ...createEditActions(state),
    watchDevice() {
      const stopMinuteTimer = startMinuteTimer(clock, updateNow);
      const unsubscribe = appLifecycle.subscribeToForeground(() => {
        updateLocale();
        updateNow();
        void syncAll();
      });
      updateLocale();
      updateNow();
      return () => {
        stopMinuteTimer();
        unsubscribe();
      };
    },
  };
}
