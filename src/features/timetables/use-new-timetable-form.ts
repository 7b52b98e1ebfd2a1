import { useState } from 'react';

import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { isTermOver } from '@/domain/schedule/term-status';
import type { Schedule } from '@/domain/schedule/types';
import { type AppData, getActiveTimetable, type Timetable } from '@/domain/timetable/app-data';
import { copyPeriods, copySchedule } from '@/domain/timetable/copy-schedule';
import type { EditError } from '@/domain/timetable/edit-error';
import { findPreviousTerm, startTimetable, suggestNextTermStart } from '@/domain/timetable/new-timetable';
import { nameSchema } from '@/domain/timetable/schemas';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore, useToday } from '@/store/hooks';
import type { TermStart } from '@/ui/TermStartFields';

/** `nextTerm` is an empty timetable that follows the active one. */
export type NewTimetableKind = { kind: 'empty' | 'nextTerm' } | { kind: 'duplicate'; source: Timetable };

type NewTimetableValues = TermStart & {
  name: string;
  label: string;
  copiesPeriods: boolean;
  isReminded: boolean;
};

type NewTimetableForm = {
  previous: Timetable | undefined;
  values: NewTimetableValues;
  setValues: (changes: Partial<NewTimetableValues>) => void;
  /** Stores the timetable under the valid `name`. */
  saveTimetable: (name: string) => EditError | null;
};

function findPrevious(request: NewTimetableKind, data: AppData): Timetable | undefined {
  if (request.kind === 'duplicate') return request.source;
  return request.kind === 'nextTerm' ? getActiveTimetable(data) : findPreviousTerm(data);
}

/** Holds only the fields that the user has set, so the others keep following their defaults. */
export function useNewTimetableForm(request: NewTimetableKind): NewTimetableForm {
  const { clock } = useAdapters();
  const { state, tryEdit } = useAppStore();
  const today = useToday();
  // The data from when the sheet opened, so that the form does not change while it slides out after a save.
  const [initialData] = useState(() => state.getState().data);
  const [enteredValues, setEnteredValues] = useState<Partial<NewTimetableValues>>({});

  const previous = findPrevious(request, initialData);
  const isNextTerm =
    previous !== undefined && (previous.schedule.vacation !== null || isTermOver(previous.schedule, today));
  const previousLabel = previous?.label ?? '';
  const baseValues = {
    name: '',
    label: isNextTerm || request.kind === 'duplicate' ? previousLabel : '',
    startDate: isNextTerm ? suggestNextTermStart(previous.schedule, today) : null,
    ...enteredValues,
  };
  // Another label means another person, whose timetable ends nothing.
  const followsPrevious =
    previous !== undefined && baseValues.startDate !== null && baseValues.label.trim() === previousLabel;
  const values = {
    endsPrevious: followsPrevious,
    copiesPeriods: followsPrevious,
    isReminded: !followsPrevious || initialData.settings.remindTimetableIds.includes(previous.id),
    ...baseValues,
  };
  // A copy that runs beside its original would repeat each of its reminders.
  const isParallelCopy = request.kind === 'duplicate' && !followsPrevious && !values.endsPrevious;
  const isReminded = enteredValues.isReminded ?? (values.isReminded && !isParallelCopy);

  function createSchedule(): Schedule {
    if (request.kind === 'duplicate') return copySchedule(request.source.schedule, values.startDate);
    return previous && values.copiesPeriods ? copyPeriods(previous.schedule) : EMPTY_SCHEDULE;
  }

  function saveTimetable(name: string): EditError | null {
    const options = {
      kind: followsPrevious ? previous.kind : 'own',
      label: nameSchema.safeParse(values.label).data ?? null,
      startDate: values.startDate,
      previousTimetableId: previous && values.endsPrevious ? previous.id : null,
      isReminded,
    };
    return tryEdit((data) => startTimetable(data, { name, schedule: createSchedule() }, options, clock.getNow()));
  }

  return {
    previous,
    values: { ...values, isReminded },
    setValues: (changes) => setEnteredValues((current) => ({ ...current, ...changes })),
    saveTimetable,
  };
}
