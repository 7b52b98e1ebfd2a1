import type { SalvageLosses } from '@/domain/formats/storage/salvage';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getLocalDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import type { AppData } from '@/domain/timetable/app-data';
import { MAX_TIMETABLE_COUNT, SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import type { BackupError } from './backup-file';

const MAX_LISTED_SUBJECT_COUNT = 5;

/** `2 timetables · 41 classes`. */
export function describeContents({ timetables }: AppData, { translate }: Localizer): string {
  return joinText([
    translate('backup.timetableCount', { count: timetables.length }),
    translate('common.classCount', { count: timetables.flatMap(({ schedule }) => schedule.sessions).length }),
  ]);
}

/** `10 March 2027 · 11:32`. */
export function formatTimestamp(timestamp: string, { formatDate, formatTime }: Localizer): string {
  const instant = new Date(timestamp);
  return joinText([formatDate(getLocalDate(instant), 'dayMonthYear'), formatTime(getMinuteOfDay(instant))]);
}

export function describeBackupError(error: BackupError, { translate }: Localizer): string {
  if (error.code === 'invalidSection') return translate(`backup.damagedSections.${error.section}`);
  return translate(`backup.errors.${error.code}`, {
    name: 'timetableName' in error ? error.timetableName : '',
    maxTimetables: MAX_TIMETABLE_COUNT,
    maxClasses: SCHEDULE_LIMITS.repeatingSessions,
  });
}

/** Returns ` (Math, Art)`, or an empty string when no subject is known. */
function formatSubjects(subjects: string[]): string {
  const names = [...new Set(subjects)].filter(Boolean);
  const ellipsis = names.length > MAX_LISTED_SUBJECT_COUNT ? '…' : '';
  return names.length > 0 ? ` (${names.slice(0, MAX_LISTED_SUBJECT_COUNT).join(', ')}${ellipsis})` : '';
}

/** Returns one sentence for each kind of loss. */
export function describeLosses(losses: SalvageLosses, { translate }: Localizer): string[] {
  const { subjects, timetableCount, damagedSections } = losses;
  const sentences: string[] = damagedSections.map((section) => {
    const cause = translate(`backup.damagedSections.${section}`);
    const isPartlyKept = section === 'timetables' || section === 'sessions';
    return isPartlyKept ? translate('backup.recovery.incompleteList', { cause }) : cause;
  });
  if (timetableCount > 0) sentences.push(translate('backup.recovery.lostTimetables', { count: timetableCount }));
  if (subjects.length > 0)
    sentences.push(
      translate('backup.recovery.lostClasses', { count: subjects.length, subjects: formatSubjects(subjects) }),
    );
  return sentences;
}
