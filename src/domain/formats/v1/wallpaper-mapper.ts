import type * as z from 'zod';

import type { SavedWallpaper, WallpaperConfig } from '@/domain/wallpaper/config';

import { ROTATION_WEEKS_V1 } from './mappers';
import type { wallpaperSchemaV1 } from './records';

type WallpaperV1 = z.infer<typeof wallpaperSchemaV1>;

/** Version 1 did not record the device of a picture, so it is taken to be the selected one. */
function mapLastSaved(
  { timetableId, rotationWeek, theme, contentHash }: NonNullable<WallpaperV1['lastSaved']>,
  device: WallpaperV1['device'],
): SavedWallpaper {
  return {
    timetableId,
    device,
    rotationIndex: rotationWeek && ROTATION_WEEKS_V1.indexOf(rotationWeek),
    showsName: theme === 'bigText',
    showsColors: theme !== 'mono',
    showsTimes: true,
    showsLocations: true,
    contentHash,
    dismissedHash: null,
    acceptedMonday: null,
  };
}

/** The first palette of each theme has the colours of version 1. */
export function mapWallpaperV1({ lastSaved, ...choices }: WallpaperV1): WallpaperConfig {
  return {
    ...choices,
    paletteIndex: 0,
    settingsByTheme: {},
    layout: 'auto',
    showsTimes: true,
    showsLocations: true,
    savedWallpapers: lastSaved ? [mapLastSaved(lastSaved, choices.device)] : [],
  };
}
