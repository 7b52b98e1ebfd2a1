import { normalizeLine, shortenText } from '@/domain/import/import-text';
import type { Localizer } from '@/domain/text/localizer';
import { MAX_DURATION_MIN, MAX_PERIOD_COUNT, MIN_DURATION_MIN, SCHEDULE_LIMITS } from '@/domain/timetable/limits';

export const MAX_GRID_TEXT_LENGTH = 100_000;
export const MAX_GRID_ROW_COUNT = 300;
export const MAX_GRID_COLUMN_COUNT = 100;

const MAX_QUOTED_VALUE_LENGTH = 40;

/** `rowNumber` counts from 1, as a spreadsheet does. */
export type GridError =
  | { code: 'empty' | 'tooLarge' | 'noWeekdays' | 'weekdaysInColumn' | 'noTimes' | 'noClasses' | 'tooManyClasses' }
  | { code: 'invalidQuotes'; rowNumber: number }
  | { code: 'noValidClasses'; value: string }
  | {
      code:
        | 'unknownWeekday'
        | 'repeatedWeekday'
        | 'extraCell'
        | 'invalidLabel'
        | 'endBeforeStart'
        | 'missingTime'
        | 'periodTooHigh';
      rowNumber: number;
      value: string;
    };

export function describeGridError(error: GridError, { translate }: Localizer): string {
  return translate(`gridImport.errors.${error.code}`, {
    row: 'rowNumber' in error ? error.rowNumber : '',
    value: 'value' in error ? shortenText(normalizeLine(error.value), MAX_QUOTED_VALUE_LENGTH) : '',
    maxPeriodCount: MAX_PERIOD_COUNT,
    minDuration: MIN_DURATION_MIN,
    maxDuration: MAX_DURATION_MIN,
    maxClassCount: SCHEDULE_LIMITS.repeatingSessions,
  });
}
