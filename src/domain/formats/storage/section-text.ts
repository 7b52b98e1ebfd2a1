import { memoize, memoizeByIdentity } from '@/domain/common/memoize';
import type { SectionName } from '@/domain/formats/data-format';
import { encodeUtf8 } from '@/domain/formats/utf8';
import { RECORD_LISTERS } from '@/domain/formats/v2/build-sections';
import type { AppData, Timetable } from '@/domain/timetable/app-data';

type ListName = keyof typeof RECORD_LISTERS;

/** Android is reported to fail on reading a value over 2 MB, the size of its cursor window. */
const MAX_VALUE_BYTES = 1_800_000;

const LIST_NAMES = Object.keys(RECORD_LISTERS) as ListName[];

/** Returns a timetable's records as JSON without the brackets. An edit serialises only the timetable that it changed. */
const getRecordSerializer = memoizeByIdentity((timetable: Timetable) =>
  memoize((name: ListName) => JSON.stringify(RECORD_LISTERS[name](timetable)).slice(1, -1)),
);

const getByteCounter = memoizeByIdentity((timetable: Timetable) =>
  memoize((name: ListName) => encodeUtf8(getRecordSerializer(timetable)(name)).length),
);

export function serializeSection(data: AppData, name: SectionName): string {
  if (name === 'settings' || name === 'wallpaper') return JSON.stringify(data[name]);
  const texts = data.timetables.map((timetable) => getRecordSerializer(timetable)(name));
  return `[${texts.filter(Boolean).join()}]`;
}

function countBytes({ timetables }: AppData, name: ListName): number {
  return timetables.reduce((byteCount, timetable) => byteCount + getByteCounter(timetable)(name), 0);
}

/** Returns true when `data` has a stored value that is past the size limit and larger than in `previousData`. */
export function isGrowingPastLimit(data: AppData, previousData: AppData): boolean {
  return LIST_NAMES.some((name) => {
    const byteCount = countBytes(data, name);
    return byteCount > MAX_VALUE_BYTES && byteCount > countBytes(previousData, name);
  });
}
