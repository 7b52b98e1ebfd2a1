import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { listClassSeries } from '@/domain/formats/calendar-export/class-series';
import { getEndDateBounds } from '@/domain/formats/calendar-export/export-range';
import type { Schedule } from '@/domain/schedule/types';
import { useAdapters } from '@/platform/adapters-context';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { Text } from '@/ui/Text';
import { useShareTextFile } from '@/ui/use-share-text-file';

import { ExportSummary } from './ExportSummary';

export function ExportForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { clock, deviceInfo } = useAdapters();
  const { shareFile, status } = useShareTextFile();
  const today = useToday();
  const { defaultDate, maxDate } = getEndDateBounds(schedule, today);
  const [endDate, setEndDate] = useState(defaultDate);
  const eventCount = useMemo(
    () => listClassSeries(schedule, { startDate: today, endDate }).reduce((sum, { dates }) => sum + dates.length, 0),
    [schedule, today, endDate],
  );

  function exportCalendar(): Promise<void> {
    return shareFile({ fileName: `weekglass-${today}.ics`, mimeType: 'text/calendar' }, () =>
      buildCalendarFile(schedule, { endDate, now: clock.getNow(), timeZoneId: deviceInfo.getTimeZoneId() }),
    );
  }

  return (
    <>
      <ScreenBody>
        <ExportSummary timetable={schedule.timetable} eventCount={eventCount} endDate={endDate} />
        <View role="group" aria-label={t('calendarExport.endDate')} style={styles.calendar}>
          <Text variant="caption" color="textSecondary">
            {t('calendarExport.endDate')}
          </Text>
          <MonthCalendar selection={endDate} minDate={today} maxDate={maxDate} onSelectDate={setEndDate} />
        </View>
        <Divider />
        <Text variant="caption" color="textSecondary">
          {t('calendarExport.included')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('calendarExport.howToOpen')}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        {eventCount === 0 && <Banner message={t('calendarExport.noEvents')} />}
        {eventCount > 0 && status === 'failed' && <Banner message={t('calendarExport.failed')} />}
        <Button
          icon={Share}
          label={t('calendarExport.export')}
          isDisabled={eventCount === 0}
          isBusy={status === 'busy'}
          onPress={exportCalendar}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { marginTop: 8 },
});
