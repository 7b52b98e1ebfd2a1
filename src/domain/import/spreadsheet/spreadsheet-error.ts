import { normalizeLine, shortenText } from '@/domain/import/import-text';
import type { Localizer } from '@/domain/text/localizer';
import {
  BYTES_PER_MEBIBYTE,
  MAX_PERIOD_COUNT,
  MIN_DURATION_MIN,
  ROTATION_LENGTH_RANGES,
  SCHEDULE_LIMITS,
} from '@/domain/timetable/limits';

import { MAX_COLUMN_COUNT, MAX_INFLATED_BYTES, MAX_ROW_COUNT } from './table/table';

const MAX_QUOTED_VALUE_LENGTH = 40;

type SourceErrorCode =
  'failed' | 'empty' | 'markup' | 'damaged' | 'inflatedTooLarge' | 'tooMuchText' | 'tooManyRows' | 'tooManyColumns';
type ContentErrorCode = 'noWeekdays' | 'noTimes' | 'noClasses' | 'tooManyClasses' | 'tooManyRotationDays';
type CellErrorCode =
  'unknownWeekday' | 'extraCell' | 'invalidLabel' | 'endBeforeStart' | 'missingTime' | 'periodTooHigh';

/** `rowNumber` counts from 1, as a spreadsheet does. */
export type SpreadsheetError =
  | { code: SourceErrorCode | ContentErrorCode }
  | { code: 'invalidQuotes'; rowNumber: number }
  | { code: 'noValidClasses'; value: string }
  | { code: CellErrorCode; rowNumber: number; value: string };

export function describeSpreadsheetError(error: SpreadsheetError, { translate }: Localizer): string {
  return translate(`spreadsheetImport.errors.${error.code}`, {
    row: 'rowNumber' in error ? error.rowNumber : '',
    value: 'value' in error ? shortenText(normalizeLine(error.value), MAX_QUOTED_VALUE_LENGTH) : '',
    maxMegabytes: MAX_INFLATED_BYTES / BYTES_PER_MEBIBYTE,
    maxRowCount: MAX_ROW_COUNT,
    maxColumnCount: MAX_COLUMN_COUNT,
    maxPeriodCount: MAX_PERIOD_COUNT,
    maxDayCount: ROTATION_LENGTH_RANGES.day.max,
    minDuration: MIN_DURATION_MIN,
    maxClassCount: SCHEDULE_LIMITS.repeatingSessions,
  });
}
