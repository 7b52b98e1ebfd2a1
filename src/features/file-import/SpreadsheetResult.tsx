import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { ImportedTimetable } from '@/domain/import/imported-timetable';
import type { TableContent } from '@/domain/import/spreadsheet/entry';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { createSpreadsheetTimetable } from '@/domain/import/spreadsheet/spreadsheet-timetable';
import { useToday } from '@/store/hooks';

import { runInSlices } from './run-in-slices';
import { SpreadsheetFailure } from './SpreadsheetFailure';
import { SpreadsheetProgress } from './SpreadsheetProgress';

type SpreadsheetResultProps = {
  content: TableContent;
  fileName: string | null;
  onComplete: (timetable: ImportedTimetable) => void;
  onBack?: () => void;
};

/** Builds the timetable of a resolved table while its screen has the focus. */
export function SpreadsheetResult({ content, fileName, onComplete, onBack }: SpreadsheetResultProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const [error, setError] = useState<SpreadsheetError | null>(null);
  const handleComplete = useLatestCallback(onComplete);
  const defaultName = t('fileImport.defaultName');

  useEffect(() => {
    if (!isFocused) return;
    return runInSlices(createSpreadsheetTimetable(content, { title: null, fileName, defaultName }, today), {
      onProgress: () => {},
      onComplete: (result) => (result.ok ? handleComplete(result.value) : setError(result.error)),
      onError: () => setError({ code: 'failed' }),
    });
  }, [isFocused, content, fileName, defaultName, today, handleComplete]);

  return error ? <SpreadsheetFailure error={error} onBack={onBack} /> : <SpreadsheetProgress fileName={fileName} />;
}
