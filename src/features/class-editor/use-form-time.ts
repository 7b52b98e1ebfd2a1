import { useShallow } from 'zustand/shallow';

import type { PeriodTimes } from '@/domain/schedule/types';
import type { TimeRange } from '@/domain/time/minutes';
import { getFormPeriods } from '@/domain/timetable/class-form/form-values';
import { getEnteredRange, type TimeEntry } from '@/domain/timetable/class-form/time-entry';

import { useFormField, useFormState } from './form-store';

type FormTime = {
  entry: TimeEntry;
  setEntry: (entry: TimeEntry) => void;
  periods: PeriodTimes;
  /** Null when the chosen period is not held on the form's day. */
  range: TimeRange | null;
};

export function useFormTime(): FormTime {
  const [entry, setEntry] = useFormField('timeEntry');
  const periods = useFormState(useShallow(({ target, values }) => getFormPeriods(target.schedule, values)));
  return { entry, setEntry, periods, range: getEnteredRange(entry, periods) };
}
