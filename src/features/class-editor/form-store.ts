import isEqual from 'fast-deep-equal';
import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { FormTarget } from '@/domain/timetable/class-form/form-target';
import {
  applyEnteredValues,
  type FormValues,
  getInitialValues,
  getTimedValues,
} from '@/domain/timetable/class-form/form-values';
import type { SharingChoice } from '@/domain/timetable/class-form/shared-fields';

export type PickerProps = { onClose: () => void };

type PickerName = 'startTime' | 'endTime' | 'color' | 'note' | 'weeks' | 'date' | 'dateAndTime';

type FormState = {
  target: FormTarget;
  initialValues: FormValues;
  /** Only the fields that the user has set. They stay when the scope changes, and the others follow it. */
  enteredValues: Partial<FormValues>;
  values: FormValues;
  sharing: SharingChoice;
  saveError: string | null;
  /** The open pickers, from the bottom to the top. */
  pickerNames: PickerName[];
  setValues: (changes: Partial<FormValues>) => void;
  setSharing: (changes: Partial<SharingChoice>) => void;
  openPicker: (name: PickerName) => void;
  closePicker: (name: PickerName) => void;
};

export type FormStore = StoreApi<FormState>;

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export function createFormStore(target: FormTarget): FormStore {
  const firstValues = getInitialValues(target, target.scopes[0]);
  return createStore<FormState>((set) => ({
    target,
    initialValues: firstValues,
    enteredValues: {},
    values: firstValues,
    sharing: { textFields: null, isColorShared: null },
    saveError: null,
    pickerNames: [],
    setValues: (changes) =>
      set((state) => {
        const initialValues = changes.scope ? getInitialValues(target, changes.scope) : state.initialValues;
        const enteredValues = { ...state.enteredValues, ...changes };
        const values = applyEnteredValues(target.schedule, initialValues, enteredValues);
        return { initialValues, enteredValues, values, saveError: null };
      }),
    setSharing: (changes) => set(({ sharing }) => ({ sharing: { ...sharing, ...changes } })),
    openPicker(name) {
      Keyboard.dismiss();
      set(({ pickerNames }) => ({ pickerNames: [...new Set([...pickerNames, name])] }));
    },
    closePicker: (name) => set(({ pickerNames }) => ({ pickerNames: pickerNames.filter((other) => other !== name) })),
  }));
}

export function hasUnsavedChanges({ target: { schedule }, values, initialValues }: FormState): boolean {
  return !isEqual(getTimedValues(schedule, values), getTimedValues(schedule, initialValues));
}

export const FormStoreContext = createContext<FormStore | null>(null);

export function useFormStore(): FormStore {
  const store = useContext(FormStoreContext);
  if (!store) throw new Error('useFormStore must be called below a FormStoreContext provider');
  return store;
}

/** `selectValue` must return a primitive or an object that is already in the state. */
export function useFormState<Value>(selectValue: (state: FormState) => Value): Value {
  return useStore(useFormStore(), selectValue);
}

export function useFormField<Name extends keyof FormValues>(
  name: Name,
): [FormValues[Name], (value: FormValues[Name]) => void] {
  const value = useFormState((state) => state.values[name]);
  const setValues = useFormState((state) => state.setValues);
  return [value, (newValue) => setValues({ [name]: newValue })];
}
