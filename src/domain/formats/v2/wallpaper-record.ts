import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';

const themeSchema = z.enum(['glass', 'flat', 'mono', 'pastel', 'bigText']);
const deviceSchema = z.enum(['phone', 'tabletPortrait', 'tabletLandscape']);

const themeSettingsSchema = z.object({
  paletteIndex: z.int().min(0).max(5),
  material: z.enum(['glass', 'flat']),
  glassType: z.enum(['frosted', 'clear']),
  strength: z.int().min(0).max(100),
  detail: z.int().min(0).max(100),
});

const savedWallpaperSchema = z.object({
  timetableId: z.string(),
  device: deviceSchema,
  rotationIndex: z.int().min(0).max(3).nullable(),
  showsName: z.boolean(),
  showsColors: z.boolean(),
  showsTimes: z.boolean(),
  showsLocations: z.boolean(),
  contentHash: z.int(),
  dismissedHash: z.int().nullable(),
  acceptedMonday: z.iso.date().nullable(),
});

export const wallpaperRecordSchema = themeSettingsSchema.extend({
  theme: themeSchema,
  settingsByTheme: z.partialRecord(themeSchema, themeSettingsSchema),
  /** Any other value, such as a path in an edited backup file, is read as no photo. */
  photoUri: z
    .string()
    .regex(/^[a-z0-9]{1,32}\.jpg$/)
    .nullable()
    .catch(null),
  layout: z.enum(['auto', 'grid', 'list']),
  showsTimes: z.boolean(),
  showsLocations: z.boolean(),
  device: deviceSchema,
  cardTopPercent: z.int().min(30).max(45),
  cardBottomPercent: z.int().min(65).max(88),
  /** 20 timetables, 3 devices and 4 weeks. */
  savedWallpapers: createListSchema(savedWallpaperSchema, 240),
});
