import { groupByKey } from '@/domain/common/group-by-key';
import type { IsoDate } from '@/domain/time/date';
import { getWallClockMinute } from '@/domain/time/wall-clock';

import { listLessons } from './lessons';
import type { ReminderInputs } from './reminder-inputs';
import { describeClasses, describeDetails } from './reminder-text';
import type { RemindedClass, ReminderSlot } from './slot';

/** `classes` start in the same minute of `date`, and must not be empty. */
export function createClassSlot(
  { leadMin, localizer }: ReminderInputs,
  date: IsoDate,
  classes: RemindedClass[],
): ReminderSlot {
  const firstClass = classes[0]!;
  const { title, body } = describeClasses(classes, localizer);
  const reminder = {
    title,
    body,
    wallClockMinute: getWallClockMinute(date, firstClass.lesson.startMin - leadMin),
    repeatsWeekly: false,
    timetableId: firstClass.timetable.id,
    isTimeSensitive: true,
    lifetimeMin: leadMin + Math.max(...classes.map(({ lesson }) => lesson.durationMin)),
  };
  return { reminder, date, timetables: classes.map(({ timetable }) => timetable), classes };
}

/** Returns one slot for each minute of `date` in which a reminded class starts. */
export function listClassSlots(inputs: ReminderInputs, date: IsoDate): ReminderSlot[] {
  const { timetables, leadMin, reminderScope, localizer } = inputs;
  if (leadMin === 0) return [];
  const dayClasses = timetables.flatMap((timetable) => {
    const lessons = listLessons(timetable.schedule, date);
    return lessons
      .filter(({ startMin }) => reminderScope === 'everyClass' || startMin === lessons[0]!.startMin)
      .map((lesson) => ({ timetable, lesson, details: describeDetails(lesson, localizer) }));
  });
  const groups = groupByKey(dayClasses, ({ lesson }) => lesson.startMin);
  return [...groups.values()].map((classes) => createClassSlot(inputs, date, classes));
}
