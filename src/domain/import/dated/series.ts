import { addToGroup, groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency } from '@/domain/common/most-frequent';
import type { ClassSeries } from '@/domain/import/class-candidate';
import type { Steps } from '@/domain/import/steps';

import { MIN_LESSON_COUNT } from './courses';
import type { Lesson } from './dated-event';

/** `slotKey` is the date and start time. The `seriesId` has the room if the subject is in several rooms at that time. */
type SlotEntry = { lesson: Lesson; slotKey: string; seriesId: string };

function* listSlotEntries(lessons: readonly Lesson[]): Steps<SlotEntry[]> {
  const entries: SlotEntry[] = [];
  for (const [slotKey, slotLessons] of groupByKey(lessons, ({ date, startMin }) => `${date} ${startMin}`)) {
    for (const [subject, group] of groupByKey(slotLessons, (lesson) => lesson.subject))
      for (const lesson of group)
        entries.push({ lesson, slotKey, seriesId: group.length > 1 ? `${subject}\n${lesson.location}` : subject });
    yield 0;
  }
  return entries;
}

/** Sets the `series` of `lessons`. Two series are parallel groups when they share most of the slots of the longer one. */
export function* assignSeries(lessons: readonly Lesson[]): Steps<void> {
  const choicesBySlot = new Map<string, [SlotEntry[], ...SlotEntry[][]]>();
  for (const entries of groupByFrequency(yield* listSlotEntries(lessons), ({ seriesId }) => seriesId)) {
    const sharedChoices = entries.flatMap(({ slotKey }) => choicesBySlot.get(slotKey) ?? []);
    const [matches] = groupByFrequency(sharedChoices, (choice) => choice);
    const isParallel = matches && matches.length >= MIN_LESSON_COUNT && matches.length > matches[0].length / 2;
    const series: ClassSeries = { id: entries[0].seriesId, choiceId: (isParallel ? matches[0] : entries)[0]!.seriesId };
    for (const { lesson, slotKey } of entries) {
      lesson.series = series;
      if (!isParallel && !lesson.exportedClassId) addToGroup(choicesBySlot, slotKey, entries);
    }
    yield 0;
  }
}
