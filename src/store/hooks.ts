import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { buildSchedule, type Schedule } from '@/domain/schedule/schedule';
import { getLocalDate, type IsoDate } from '@/domain/time/date';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store's actions. It never causes a re-render. */
export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore must be called below an AppStoreContext provider');
  return store;
}

/** `selectValue` must return a primitive or an object that is already in the state. */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selectValue);
}

/** Re-renders at midnight, not every minute. */
export function useToday(): IsoDate {
  return useAppState((state) => getLocalDate(state.now));
}

export function useActiveSchedule(): Schedule {
  const timetableId = useAppState((state) => state.data.settings.activeTimetableId);
  const timetables = useAppState((state) => state.data.timetables);
  const sessions = useAppState((state) => state.data.sessions);
  const vacations = useAppState((state) => state.data.vacations);
  return useMemo(
    () => buildSchedule({ timetables, sessions, vacations }, timetableId),
    [timetables, sessions, vacations, timetableId],
  );
}
