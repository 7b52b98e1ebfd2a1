import { groupByKey } from '@/domain/common/group-by-key';
import { listDatedColumns } from '@/domain/layout/dated-week';
import type { Occurrence, ResolvedDay, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { listOccurrenceTags } from '@/domain/text/occurrence-text';
import { describeRotationDay } from '@/domain/text/rotation-text';
import { getWeekday, type IsoDate } from '@/domain/time/date';

import { createColorBar, createElement } from './dom';

type Entry = { subject: string; color: string; dayName: string; details: string };

function createEntry(
  schedule: Schedule,
  { date, rotationIndex }: ResolvedDay,
  occurrence: Occurrence,
  localizer: Localizer,
): Entry {
  return {
    subject: occurrence.subject,
    color: occurrence.color,
    dayName:
      describeRotationDay(schedule, rotationIndex, localizer) ?? localizer.formatWeekday(getWeekday(date), 'short'),
    details: joinText([
      localizer.formatTimeRange(occurrence),
      occurrence.location,
      ...listOccurrenceTags(occurrence, localizer),
    ]),
  };
}

function createSubjectItem(subject: string, entries: Entry[]): HTMLElement {
  const lines = [...groupByKey(entries, ({ details }) => details)].map(([details, group]) => {
    const dayNames = new Set(group.map(({ dayName }) => dayName));
    return createElement('p', { class: 'caption' }, joinText([[...dayNames].join(', '), details]));
  });
  const text = createElement('div', {}, createElement('h3', {}, subject), ...lines);
  return createElement('li', { class: 'class-details' }, createColorBar(entries[0]!.color), text);
}

/** Lists each subject of the week of `monday` in full, with its exact times and locations. */
export function createSubjectList(schedule: Schedule, monday: IsoDate, localizer: Localizer): HTMLElement | null {
  const entries = listDatedColumns(schedule, monday).flatMap(({ day }) =>
    day.occurrences.map((occurrence) => createEntry(schedule, day, occurrence, localizer)),
  );
  if (entries.length === 0) return null;
  const items = [...groupByKey(entries, ({ subject }) => subject)].map(([subject, group]) =>
    createSubjectItem(subject, group),
  );
  const heading = createElement('h2', {}, localizer.translate('viewer.subjects'));
  return createElement('section', { class: 'subjects' }, heading, createElement('ul', {}, ...items));
}
