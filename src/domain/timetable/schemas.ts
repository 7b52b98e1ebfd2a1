// The rules for new input. Each released format has its own frozen schemas in `formats/`.
import * as z from 'zod';

import { replaceLoneSurrogates } from '@/domain/text/surrogates';
import { isEndingByMidnight, MINUTES_PER_DAY } from '@/domain/time/minutes';

import {
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_TEACHER_LENGTH,
  MIN_DURATION_MIN,
} from './limits';

const textSchema = z.string().trim().overwrite(replaceLoneSurrogates);

/** The name of days off or of a bell schedule. */
export const optionalNameSchema = textSchema.max(MAX_NAME_LENGTH);

export const nameSchema = optionalNameSchema.min(1);

export const timeRangeSchema = z
  .object({
    startMin: z
      .int()
      .min(0)
      .max(MINUTES_PER_DAY - 1),
    durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  })
  .refine(isEndingByMidnight, 'startMin + durationMin must not exceed 1440');

export const classDetailsSchema = z.object({
  subject: textSchema.min(1).max(MAX_SUBJECT_LENGTH),
  location: textSchema.max(MAX_LOCATION_LENGTH),
  teacher: textSchema.max(MAX_TEACHER_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  note: textSchema.max(MAX_NOTE_LENGTH),
});
