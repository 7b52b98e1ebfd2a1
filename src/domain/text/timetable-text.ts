import type { Timetable } from '@/domain/timetable/app-data';

import { joinText } from './join-text';
import type { Localizer } from './localizer';

export function getTimetableTitle(timetable: Timetable): string {
  return timetable.label ?? timetable.name;
}

/** Returns `Child · Spring 2027`, which tells two terms of one person apart. */
export function getFullTitle({ label, name }: Timetable): string {
  return joinText([label, name]);
}

/** Returns the line below a timetable's title: `31 classes`, or `Spring 2027 · 31 classes` when it has a label. */
export function describeTimetable({ label, name, schedule }: Timetable, translate: Localizer['translate']): string {
  return joinText([label && name, translate('common.classCount', { count: schedule.sessions.length })]);
}
