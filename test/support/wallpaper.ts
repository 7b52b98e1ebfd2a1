import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';
import { getWallpaperTarget } from '@/domain/wallpaper/target';
import { planWallpaper } from '@/domain/wallpaper/wallpaper-plan';

import { buildLocalizer, buildSession, buildTimetable } from './builders';

const localizer = buildLocalizer();

export function buildTarget(device = 'phone', width = 1179, height = 2556, pixelRatio = 3) {
  return getWallpaperTarget(device, { pixelSize: { width, height }, pixelRatio, isTablet: device !== 'phone' });
}

/** `choices` override the default config and may hold `target`, `hasBigText`, `today` and `chosenIndex`. */
export function buildPlan(timetableFields, { today = '2027-03-10', chosenIndex, ...choices } = {}) {
  const timetable = buildTimetable(timetableFields);
  const pages = resolvePattern(timetable.schedule, today);
  const input = { ...DEFAULT_WALLPAPER_CONFIG, timetable, pages, target: buildTarget(), hasBigText: false, localizer };
  return planWallpaper({ ...input, ...choices }, today, chosenIndex);
}

/** Returns `classCount` consecutive half-hour classes from 07:00. */
export function buildDaySessions(classCount, fields = {}) {
  return Array.from({ length: classCount }, (_, index) =>
    buildSession({ startMin: 420 + 30 * index, durationMin: 30, ...fields }),
  );
}
