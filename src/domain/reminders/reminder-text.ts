import { groupByKey } from '@/domain/common/group-by-key';
import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getEndMin } from '@/domain/time/minutes';

import type { ReminderText } from './reminder';
import type { RemindedTimetable } from './reminder-inputs';
import type { RemindedClass } from './slot';

export function joinLabels(entries: { timetable: RemindedTimetable }[]): string {
  return joinText([...new Set(entries.map(({ timetable }) => timetable.label))], ', ');
}

/** Returns one line for each distinct `text`, after the labels of all timetables that have it. */
export function joinLabelledLines(lines: { timetable: RemindedTimetable; text: string }[]): string {
  return [...groupByKey(lines, ({ text }) => text)]
    .map(([text, group]) => joinText([joinLabels(group), text]))
    .join('\n');
}

/** Returns the test mark and the note of this date, on one line. */
function listRemarks({ isTest, dateNote }: Occurrence, { translate }: Localizer): string[] {
  return [isTest ? translate('week.tags.test') : '', dateNote.replace(/\s+/g, ' ')];
}

/** Returns a substitute teacher, and the usual value of each field that differs on this date. */
function describeChange({ usual, subject, startMin, location, teacher }: Occurrence, localizer: Localizer): string {
  if (!usual) return '';
  const details = joinText(
    [
      usual.subject === subject ? null : usual.subject,
      usual.startMin === startMin ? null : localizer.formatTime(usual.startMin),
      usual.location === location ? null : usual.location,
      usual.teacher === teacher ? null : usual.teacher,
    ],
    ', ',
  );
  return joinText([
    usual.teacher === teacher ? null : teacher,
    details && localizer.translate('reminders.usually', { details }),
  ]);
}

/** Returns what a reminder says of `lesson` after its subject and start time. */
export function describeDetails(lesson: Occurrence, localizer: Localizer): string {
  return joinText([lesson.location, describeChange(lesson, localizer), ...listRemarks(lesson, localizer)]);
}

/** Returns the text of one reminder for `classes`, which start in the same minute. */
export function describeClasses(classes: RemindedClass[], { translate, formatTime }: Localizer): ReminderText {
  const subjects = [...new Set(classes.map(({ lesson }) => lesson.subject))];
  const lines = classes.map(({ timetable, lesson, details }) => {
    const time = formatTime(lesson.startMin);
    const start = translate(subjects.length > 1 ? 'reminders.subjectAt' : 'reminders.startsAt', {
      subject: lesson.subject,
      time,
    });
    return { timetable, text: joinText([start, details]) };
  });
  return { title: joinText(subjects), body: joinLabelledLines(lines) };
}

/** Returns the first class, the finish time, the tests and the notes of `lessons`, which must not be empty. */
export function summarizeLessons(lessons: Occurrence[], localizer: Localizer): string {
  const { translate, formatTime } = localizer;
  const { subject, startMin } = lessons[0]!;
  const remarks = lessons.map((lesson) => {
    const text = joinText(listRemarks(lesson, localizer), ', ');
    return text && translate('reminders.summary.remark', { subject: lesson.subject, text });
  });
  return joinText([
    translate('reminders.subjectAt', { subject, time: formatTime(startMin) }),
    translate('reminders.summary.endsAt', { time: formatTime(Math.max(...lessons.map(getEndMin))) }),
    ...new Set(remarks),
  ]);
}
