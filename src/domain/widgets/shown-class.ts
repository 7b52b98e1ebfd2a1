import { truncateText } from '@/domain/layout/wrap-text';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { listOccurrenceTags } from '@/domain/text/occurrence-text';

/** What the widgets show of an occurrence. Dates with equal values share their records. */
export type ShownClass = Pick<Occurrence, 'subject' | 'location' | 'color' | 'startMin' | 'durationMin'> & {
  /** `3`, or `3–4` for a double lesson. It is empty for a class at a clock time. */
  periodNumbers: string;
  tagText: string;
  note: string;
  isCancelled: boolean;
};

/** A note has one line, and this is the width of the widest. */
const MAX_NOTE_WIDTH_EM = 24;

function formatPeriodNumbers({ periodSpan }: Occurrence, { firstPeriodNumber }: Schedule): string {
  if (!periodSpan) return '';
  const firstNumber = periodSpan.firstIndex + firstPeriodNumber;
  const lastNumber = periodSpan.lastIndex + firstPeriodNumber;
  return firstNumber === lastNumber ? String(firstNumber) : `${firstNumber}–${lastNumber}`;
}

/** Returns the substitute teacher and the note of this date. Those of every date stay in the app. */
function describeDate({ usual, teacher, dateNote }: Occurrence): string {
  const text = usual && usual.teacher !== teacher ? joinText([teacher, dateNote]) : dateNote;
  return text && truncateText(text.replace(/\s+/g, ' '), MAX_NOTE_WIDTH_EM, 'medium');
}

export function getShownClass(occurrence: Occurrence, schedule: Schedule, localizer: Localizer): ShownClass {
  const { subject, location, color, startMin, durationMin, status } = occurrence;
  return {
    subject,
    location,
    color,
    startMin,
    durationMin,
    periodNumbers: formatPeriodNumbers(occurrence, schedule),
    tagText: listOccurrenceTags(occurrence, localizer)[0] ?? '',
    note: describeDate(occurrence),
    isCancelled: status === 'cancelled',
  };
}
