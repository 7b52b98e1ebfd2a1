import { useState } from 'react';

import type { SessionDraft } from '@/domain/schedule/types';
import {
  applyPresetEdit,
  isSamePreset,
  listPresets,
  type PresetEdit,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';

type SubjectPresets = {
  presets: SubjectPreset[];
  /** The presets that were typed on this screen and have no class. Only classes are stored. */
  unusedPresets: SubjectPreset[];
  selectedPreset: SubjectPreset | undefined;
  selectPreset: (preset: SubjectPreset) => void;
  addPreset: (preset: SubjectPreset) => void;
  editPreset: (edit: PresetEdit) => void;
};

/** Reads the presets from `sessions` once, so that the chips keep their order and outlive their last class. */
export function useSubjectPresets(sessions: SessionDraft[]): SubjectPresets {
  const [presets, setPresets] = useState(() => listPresets(sessions));
  const [addedPresets, setAddedPresets] = useState<SubjectPreset[]>([]);
  const [selectedPreset, selectPreset] = useState(presets[0]);

  function addPreset(preset: SubjectPreset): void {
    setPresets((previous) => listPresets([...previous, preset]));
    setAddedPresets((previous) => listPresets([...previous, preset]));
  }

  function editPreset(edit: PresetEdit): void {
    const applyEditToPresets = (items: SubjectPreset[]): SubjectPreset[] =>
      listPresets(items.map((item) => applyPresetEdit(item, edit)));
    setPresets(applyEditToPresets);
    setAddedPresets(applyEditToPresets);
    selectPreset(edit.edited);
  }

  const usedPresets = listPresets(sessions);
  const unusedPresets = addedPresets.filter(
    (preset) => !usedPresets.some((usedPreset) => isSamePreset(usedPreset, preset)),
  );
  return { presets, unusedPresets, selectedPreset, selectPreset, addPreset, editPreset };
}
