import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { isTermOver } from '@/domain/schedule/term-status';
import type { IsoDate } from '@/domain/time/date';
import { type AppData, findTimetable, type Timetable } from '@/domain/timetable/app-data';

import type { Picture, SavedWallpaper } from './config';
import { hashContent } from './content-hash';
import { updateWallpaper } from './edits';
import { getCurrentWeek, listPageOccurrences, selectPages } from './pages';

/** The picture to save next. */
export type UpdateOffer = Pick<Picture, 'device' | 'rotationIndex'> & { reason: 'changed' | 'otherWeek' };

/** Records `picture` in place of those that it supersedes, and forgets the pictures of deleted timetables. */
export function recordSavedWallpaper(data: AppData, timetable: Timetable, picture: Picture, today: IsoDate): AppData {
  const pages = resolvePattern(timetable.schedule, today);
  const week = getCurrentWeek(timetable.schedule, pages, today);
  // The two devices differ on a tablet that restored a phone's backup.
  const isForSameScreen = ({ timetableId, device }: SavedWallpaper): boolean =>
    timetableId === timetable.id && (device === picture.device || device === data.wallpaper.device);
  const isOfOtherWeek = ({ rotationIndex }: SavedWallpaper): boolean =>
    !selectPages(pages, rotationIndex).some((page) => selectPages(pages, picture.rotationIndex).includes(page));
  const keptEntries = data.wallpaper.savedWallpapers.filter((entry) =>
    isForSameScreen(entry) ? isOfOtherWeek(entry) : findTimetable(data, entry.timetableId),
  );
  const hasCurrentWeek = keptEntries.some(
    (entry) => isForSameScreen(entry) && entry.rotationIndex === week.rotationIndex,
  );
  const entry = {
    ...picture,
    timetableId: timetable.id,
    contentHash: hashContent(timetable, selectPages(pages, picture.rotationIndex), picture),
    dismissedHash: null,
    acceptedMonday: hasCurrentWeek ? week.monday : null,
  };
  return updateWallpaper(data, { savedWallpapers: [...keptEntries, entry] });
}

/** Finds a saved picture that no longer matches `timetable`, or a device whose latest picture is of another week. */
export function findUpdateOffer(
  savedWallpapers: SavedWallpaper[],
  timetable: Timetable,
  today: IsoDate,
): UpdateOffer | null {
  const entries = savedWallpapers.filter(({ timetableId }) => timetableId === timetable.id);
  if (entries.length === 0 || isTermOver(timetable.schedule, today)) return null;
  const pages = resolvePattern(timetable.schedule, today);
  if (listPageOccurrences(pages).length === 0) return null;

  const changedEntry = entries.find((entry) => {
    const hash = hashContent(timetable, selectPages(pages, entry.rotationIndex), entry);
    return hash !== entry.contentHash && hash !== entry.dismissedHash;
  });
  if (changedEntry)
    return { reason: 'changed', device: changedEntry.device, rotationIndex: changedEntry.rotationIndex };

  const { monday, rotationIndex } = getCurrentWeek(timetable.schedule, pages, today);
  const latestEntries = [...new Map(entries.map((entry) => [entry.device, entry])).values()];
  const otherWeekEntry = latestEntries.find(
    (entry) => entry.rotationIndex !== null && entry.rotationIndex !== rotationIndex && entry.acceptedMonday !== monday,
  );
  return otherWeekEntry && rotationIndex !== null
    ? { reason: 'otherWeek', device: otherWeekEntry.device, rotationIndex }
    : null;
}

/** Ends the offers for `timetable` until it changes again or another week starts. */
export function dismissUpdateOffers(data: AppData, timetable: Timetable, today: IsoDate): AppData {
  const pages = resolvePattern(timetable.schedule, today);
  const { monday } = getCurrentWeek(timetable.schedule, pages, today);
  const savedWallpapers = data.wallpaper.savedWallpapers.map((entry) => {
    if (entry.timetableId !== timetable.id) return entry;
    const dismissedHash = hashContent(timetable, selectPages(pages, entry.rotationIndex), entry);
    return { ...entry, dismissedHash, acceptedMonday: monday };
  });
  return updateWallpaper(data, { savedWallpapers });
}
