import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarImportError, importCalendar } from '@/domain/import/calendar/import-calendar';
import type { ZoneDifference } from '@/domain/import/calendar/zone-difference';
import { useAppNavigation } from '@/navigation/routes';
import { useAdapters } from '@/platform/adapters-context';

import { runInSlices } from './run-in-slices';

export type CalendarFailureCause = CalendarImportError | { code: 'failed' };

type ImportState =
  | { status: 'reading'; percent: number }
  | { status: 'choosingZone'; zoneDifference: ZoneDifference }
  | { status: 'failed'; error: CalendarFailureCause };

type CalendarImport = {
  state: ImportState;
  /** Restarts the import with the wall-clock times of `zoneId`. Null is the device's zone. */
  chooseZone: (zoneId: string | null) => void;
};

const INITIAL_STATE: ImportState = { status: 'reading', percent: 0 };

/** Imports the calendar while its screen has the focus, and replaces the screen with the preview on success. */
export function useCalendarImport(fileName: string | null, text: string): CalendarImport {
  const { t } = useTranslation();
  const { clock, deviceInfo } = useAdapters();
  const navigation = useAppNavigation();
  const [state, setState] = useState(INITIAL_STATE);
  const [zoneChoice, setZoneChoice] = useState<{ zoneId: string | null }>();
  const deviceZoneId = deviceInfo.getTimeZoneId();
  const defaultName = t('fileImport.defaultName');

  useFocusEffect(
    useCallback(
      () =>
        runInSlices(importCalendar(text, { fileName, defaultName, deviceZoneId, now: clock.getNow(), ...zoneChoice }), {
          onProgress: (progress) => setState({ status: 'reading', percent: Math.floor(progress * 100) }),
          onComplete(result) {
            const { zoneDifference } = result;
            if (zoneDifference && !zoneChoice) setState({ status: 'choosingZone', zoneDifference });
            else if (result.ok) navigation.replace('ImportPreview', result.value);
            else setState({ status: 'failed', error: result.error });
          },
          onError: () => setState({ status: 'failed', error: { code: 'failed' } }),
        }),
      [text, fileName, defaultName, deviceZoneId, zoneChoice, clock, navigation],
    ),
  );

  function chooseZone(zoneId: string | null): void {
    setState(INITIAL_STATE);
    setZoneChoice({ zoneId });
  }
  return { state, chooseZone };
}
