import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import {
  getSubjectChanges,
  isSameSubject,
  normalizeSubject,
  pickNextColor,
  type SubjectDetails,
} from '@/domain/timetable/subjects';

/** What a tap writes into a cell. A subject that is taught in several locations has one preset per location. */
export type SubjectPreset = SubjectDetails;

export function getPresetKey({ subject, location }: SubjectPreset): string {
  return `${normalizeSubject(subject)}\n${location}`;
}

export function isSamePreset(first: SubjectPreset, second: SubjectPreset): boolean {
  return first.location === second.location && isSameSubject(first.subject, second.subject);
}

/** Returns each distinct pair of subject and location, with the teacher and colour of its first occurrence. */
export function listPresets(sessions: readonly SubjectDetails[]): SubjectPreset[] {
  const presetsByKey = new Map<string, SubjectPreset>();
  for (const { subject, location, teacher, color } of sessions) {
    const preset = { subject, location, teacher, color };
    if (!presetsByKey.has(getPresetKey(preset))) presetsByKey.set(getPresetKey(preset), preset);
  }
  return [...presetsByKey.values()];
}

/** A new `subject` gets the next colour. A known one keeps its details, and its location unless `location` is given. */
export function createPreset(presets: readonly SubjectPreset[], subject: string, location: string): SubjectPreset {
  const existingPreset = presets.find((preset) => isSameSubject(preset.subject, subject));
  if (existingPreset) return { ...existingPreset, location: location.trim() || existingPreset.location };
  return { subject: subject.trim(), location: location.trim(), teacher: '', color: pickNextColor(presets) };
}

/** Returns the subject, followed by the location when `presets` has that subject in several locations. */
export function getPresetLabel(preset: SubjectPreset, presets: readonly SubjectPreset[]): string {
  const locationCount = presets.filter(({ subject }) => isSameSubject(subject, preset.subject)).length;
  return locationCount > 1 ? joinText([preset.subject, preset.location]) : preset.subject;
}

export type PresetEdit = { original: SubjectPreset; edited: SubjectPreset };

/** A changed name or colour applies to the whole subject, and a location or teacher only to the preset's location. */
export function applyPresetEdit<Item extends SubjectDetails>(item: Item, { original, edited }: PresetEdit): Item {
  if (!isSameSubject(item.subject, original.subject)) return item;
  const editedItem = { ...item, ...getSubjectChanges(original, edited) };
  return isSamePreset(item, original) ? editedItem : { ...editedItem, location: item.location, teacher: item.teacher };
}

/** Returns a preset of the other subject whose name the edit takes. */
export function findMergeTarget(
  presets: readonly SubjectPreset[],
  { original, edited }: PresetEdit,
): SubjectPreset | undefined {
  if (isSameSubject(original.subject, edited.subject)) return undefined;
  return presets.find(({ subject }) => isSameSubject(subject, edited.subject));
}

/** A merged subject takes the spelling of the other one and, unless the edit chose a colour, its colour. */
export function adoptMergeTarget(presets: readonly SubjectPreset[], edit: PresetEdit): PresetEdit {
  const { original, edited } = edit;
  const target = findMergeTarget(presets, edit) ?? edited;
  const color = edited.color === original.color ? target.color : edited.color;
  return { original, edited: { ...edited, subject: target.subject, color } };
}

export function savePresetEdit(schedule: Schedule, edit: PresetEdit): Schedule {
  return { ...schedule, sessions: schedule.sessions.map((session) => applyPresetEdit(session, edit)) };
}
