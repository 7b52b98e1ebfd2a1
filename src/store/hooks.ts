import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Schedule } from '@/domain/schedule/types';
import { getLocalDate, type IsoDate } from '@/domain/time/date';
import { getActiveTimetable, type Timetable } from '@/domain/timetable/app-data';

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

export function useActiveTimetable(): Timetable {
  return useAppState((state) => getActiveTimetable(state.data));
}

export function useActiveSchedule(): Schedule {
  return useAppState((state) => getActiveTimetable(state.data).schedule);
}
