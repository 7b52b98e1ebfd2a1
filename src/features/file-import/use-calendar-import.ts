import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarImportError, importCalendar } from '@/domain/calendar-import/import-calendar';
import { useAppNavigation } from '@/navigation/routes';
import { useAdapters } from '@/platform/adapters-context';

import { runInSlices } from './run-in-slices';

export type CalendarFailureCause = CalendarImportError | { code: 'failed' };

type CalendarImportState = { percent: number; error: CalendarFailureCause | null };

/** Imports the calendar while its screen has the focus, and replaces the screen with the preview on success. */
export function useCalendarImport(fileName: string | null, text: string): CalendarImportState {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const navigation = useAppNavigation();
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState<CalendarFailureCause | null>(null);
  const defaultName = t('fileImport.defaultName');

  useFocusEffect(
    useCallback(
      () =>
        runInSlices(importCalendar(text, { fileName, defaultName, now: clock.getNow() }), {
          onProgress: (progress) => setPercent(Math.floor(progress * 100)),
          onComplete(result) {
            if (result.ok) navigation.replace('ImportPreview', result.value);
            else setError(result.error);
          },
          onError: () => setError({ code: 'failed' }),
        }),
      [text, fileName, defaultName, clock, navigation],
    ),
  );
  return { percent, error };
}
