import { filterByRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import type { AppData } from '@/domain/timetable/app-data';
import type { RotationWeek } from '@/domain/timetable/schemas';

import type { ThemeName, WallpaperConfig } from './config';

type SavedWallpaper = NonNullable<WallpaperConfig['lastSaved']>;

export function updateWallpaper(data: AppData, changes: Partial<WallpaperConfig>): AppData {
  return { ...data, wallpaper: { ...data.wallpaper, ...changes } };
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** Describes what a wallpaper shows by a hash, so that no text of a deleted timetable stays in storage. */
export function describeSavedWallpaper(
  { timetable, sessions }: Schedule,
  rotationWeek: RotationWeek | null,
  theme: ThemeName,
): SavedWallpaper {
  const visibleContent = [
    rotationWeek,
    theme === 'bigText' ? timetable.name.toUpperCase() : null,
    timetable.periods.map(({ startMin, durationMin }) => [startMin, durationMin]),
    filterByRotationWeek(sessions, rotationWeek).map((session) => [
      session.weekday,
      session.startMin,
      session.durationMin,
      session.subject,
      session.location,
      theme === 'mono' ? null : session.color,
    ]),
  ];
  return { timetableId: timetable.id, rotationWeek, theme, contentHash: hashText(JSON.stringify(visibleContent)) };
}

/** Returns true when `saved` was made from `schedule` and saving it again would show something else. */
export function isWallpaperOutdated(saved: SavedWallpaper | null, schedule: Schedule): boolean {
  if (saved?.timetableId !== schedule.timetable.id || schedule.sessions.length === 0) return false;
  const rotationWeek = schedule.weekRotation && (saved.rotationWeek ?? 'A');
  return describeSavedWallpaper(schedule, rotationWeek, saved.theme).contentHash !== saved.contentHash;
}
