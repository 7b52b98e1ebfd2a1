import { useState } from 'react';

import { isRepeating } from '@/domain/schedule/recurrence';
import type { Schedule } from '@/domain/schedule/types';
import {
  applyPresetEdit,
  isSamePreset,
  listPresets,
  type PresetEdit,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';

type SubjectPresets = {
  presets: SubjectPreset[];
  /** The presets that were typed on this screen. Only those that get a class are stored. */
  typedPresets: SubjectPreset[];
  selectedPreset: SubjectPreset | undefined;
  selectPreset: (preset: SubjectPreset) => void;
  addPreset: (preset: SubjectPreset) => void;
  /** Returns the function that reverts the edit. */
  editPreset: (edit: PresetEdit) => () => void;
};

/** Reads the presets from the classes once, so that the chips keep their order and outlive their last class. */
export function useSubjectPresets(initialSchedule: Schedule): SubjectPresets {
  // An edit can make two entries equal. Both stay, so that undoing it separates them again.
  const [entries, setEntries] = useState(() => listPresets(initialSchedule.sessions.filter(isRepeating)));
  const [storedCount] = useState(entries.length);
  const [selectedEntry, selectPreset] = useState(entries[0]);
  const presets = listPresets(entries);

  function editPreset(edit: PresetEdit): () => void {
    setEntries(entries.map((entry) => applyPresetEdit(entry, edit)));
    selectPreset(edit.edited);
    return () => {
      setEntries((laterEntries) => [...entries, ...laterEntries.slice(entries.length)]);
      selectPreset(edit.original);
    };
  }

  return {
    presets,
    typedPresets: listPresets(entries.slice(storedCount)),
    selectedPreset: selectedEntry && presets.find((preset) => isSamePreset(preset, selectedEntry)),
    selectPreset,
    addPreset: (preset) => setEntries((previous) => [...previous, preset]),
    editPreset,
  };
}
