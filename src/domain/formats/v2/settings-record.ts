import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';

import { idSchema, MAX_LIST_LENGTH } from './values';

const idsSchema = createListSchema(idSchema, MAX_LIST_LENGTH);

export const settingsRecordSchema = z.object({
  leadMin: z.literal([0, 5, 10, 15, 30]),
  remindTimetableIds: idsSchema,
  activeTimetableId: idSchema,
  recentTimetableIds: idsSchema,
  reminderScope: z.enum(['everyClass', 'firstClass']),
  hasEveningSummary: z.boolean(),
  dismissedReminderBannerIds: idsSchema,
});
