import { isCalendarText } from '@/domain/import/calendar/calendar-markers';

/** Matches the first field of a backup, so that a large file is recognised without being parsed. */
const BACKUP_HEADER_PATTERN = /^\s*\{\s*"format":\s*"weekglass-backup"/;
const BACKUP_HEADER_LENGTH = 100;

/** Content decides before the name, because a downloaded calendar often has no extension. */
export function detectFileKind(fileName: string | null, text: string): 'calendar' | 'backup' | 'spreadsheet' {
  if (BACKUP_HEADER_PATTERN.test(text.slice(0, BACKUP_HEADER_LENGTH))) return 'backup';
  return isCalendarText(text) || fileName?.toLowerCase().endsWith('.ics') ? 'calendar' : 'spreadsheet';
}
