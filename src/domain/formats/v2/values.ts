// The values that the records of version 2 share. Their limits are literals, so that a change of the app's limits
// cannot change what the version accepts.
import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';
import { replaceLoneSurrogates } from '@/domain/text/surrogates';
import { getEndMin } from '@/domain/time/minutes';

/** The number of dates from 2000 to 2099. Data migrated from version 1 can exceed the limits for new input. */
export const MAX_LIST_LENGTH = 36_525;

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
/** The century bound keeps every loop over a date range short. */
export const dateSchema = z.iso.date().startsWith('20');
export const textSchema = z.string().trim().overwrite(replaceLoneSurrogates);
export const optionalNameSchema = textSchema.max(30);
export const nameSchema = optionalNameSchema.min(1);
export const weekdaySchema = z.literal([1, 2, 3, 4, 5, 6, 7]);
export const weekdaysSchema = createListSchema(weekdaySchema, 7);
export const rotationIndexSchema = z.int().min(0).max(11);

export const timeRangeSchema = z
  .object({ startMin: z.int().min(0).max(1439), durationMin: z.int().min(5).max(300) })
  .refine((range) => getEndMin(range) <= 1440, 'startMin + durationMin must not exceed 1440');

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, 'startDate must not be after endDate');
