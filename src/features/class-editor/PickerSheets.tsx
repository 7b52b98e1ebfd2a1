import type { ReactElement } from 'react';

import { ColorSheet } from './ColorSheet';
import { ClassDateSheet, DateTimeSheet } from './DateSheets';
import { useFormState } from './form-store';
import { NoteSheet } from './NoteSheet';
import { EndTimeSheet, StartTimeSheet } from './TimeSheets';
import { WeeksSheet } from './WeeksSheet';

const PICKERS = {
  startTime: StartTimeSheet,
  endTime: EndTimeSheet,
  color: ColorSheet,
  note: NoteSheet,
  weeks: WeeksSheet,
  date: ClassDateSheet,
  dateAndTime: DateTimeSheet,
};

/** The sheets above the editor. Each keeps its value however it is closed. */
export function PickerSheets(): ReactElement[] {
  const pickerNames = useFormState((state) => state.pickerNames);
  const closePicker = useFormState((state) => state.closePicker);
  return pickerNames.map((name) => {
    const Picker = PICKERS[name];
    return <Picker key={name} onClose={() => closePicker(name)} />;
  });
}
