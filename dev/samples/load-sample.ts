import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { type AppData, createInitialData } from '@/domain/timetable/app-data';
import { createDefaultSettings } from '@/domain/timetable/settings';
import { addTimetable } from '@/domain/timetable/timetable-edits';
import type { Adapters } from '@/platform/adapters';

import { SAMPLES } from './samples';

/** Replaces the stored data with the sample that `?sample=` names, then removes the parameter so a reload keeps edits. */
export async function loadSampleFromUrl({ storage, clock }: Adapters): Promise<void> {
  const sample = SAMPLES[new URLSearchParams(location.search).get('sample') ?? ''];
  if (!sample) return;

  let data: AppData = { ...createInitialData('', clock.getNow()), timetables: [] };
  for (const { draft, label } of sample) {
    const result = addTimetable(
      data,
      draft,
      label ? { kind: 'imported', label, baseline: draft.schedule } : {},
      clock.getNow(),
    );
    if (!result.ok) throw new Error(`addTimetable rejected the sample ${draft.name}: ${result.error.code}`);
    data = result.value;
  }
  await storage.setMany(encodeStorage({ ...data, settings: createDefaultSettings(data.timetables) }));
  history.replaceState(null, '', location.pathname + location.hash);
}
