import { buildData, buildLocalizer, NOW } from '@test/support/builders';

import { findWidgetState } from '@/domain/widgets/lookup';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

/** `localTime` is like `2027-03-15T08:00`. */
export function lookUpState(snapshot, localTime) {
  return findWidgetState(snapshot, { timetableId: null, instantMs: Date.parse(`${localTime}Z`), getOffsetMs: () => 0 });
}

/** Returns what the widgets show at `localTime` when the app last ran at `NOW`. */
export async function getWidgetState(timetableFields, localTime, localizer = buildLocalizer()) {
  return lookUpState(await buildWidgetSnapshot(buildData(timetableFields), NOW, localizer), localTime);
}
