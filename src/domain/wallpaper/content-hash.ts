import { getUsualPeriods } from '@/domain/schedule/session-time';
import type { PatternColumn, PatternPage } from '@/domain/schedule/types';
import { getRotationSymbol } from '@/domain/text/rotation-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import type { ShownParts } from './config';

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

function listClassRows({ weekday, rotationIndex, occurrences }: PatternColumn, parts: ShownParts): unknown[] {
  if (occurrences.length === 0 && weekday === null) return [rotationIndex];
  return occurrences.map(({ startMin, durationMin, periodSpan, subject, location, color }) => [
    weekday ?? { rotationIndex },
    ...(periodSpan && !parts.showsTimes ? [periodSpan] : [startMin, durationMin]),
    subject,
    parts.showsLocations ? location : null,
    parts.showsColors ? color : null,
  ]);
}

/**
 * Describes what a picture of `pages` shows by a hash, so that no text of a deleted timetable stays in storage. Stored
 * hashes of every released version are compared with it, so the value for given content must never change.
 */
export function hashContent({ name, schedule }: TimetableDraft, pages: PatternPage[], parts: ShownParts): number {
  const periods = getUsualPeriods(schedule).map(
    (period) => period && parts.showsTimes && [period.startMin, period.durationMin],
  );
  const content = pages.flatMap(({ rotationIndex, columns }) => [
    rotationIndex === null ? null : getRotationSymbol(schedule, rotationIndex),
    parts.showsName ? name.toUpperCase() : null,
    schedule.firstPeriodNumber === 0 ? [0, ...periods] : periods,
    columns.flatMap((column) => listClassRows(column, parts)),
  ]);
  return hashText(JSON.stringify(content));
}
