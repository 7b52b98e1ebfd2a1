import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { countOccurrences } from '@/domain/formats/calendar-export/class-series';
import { getEndDateBounds } from '@/domain/formats/calendar-export/export-range';
import { clampDate, type IsoDate } from '@/domain/time/date';
import type { Timetable } from '@/domain/timetable/app-data';
import { useAdapters } from '@/platform/adapters-context';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { Text } from '@/ui/Text';
import { useShareTextFile } from '@/ui/use-share-text-file';

import { ExportSummary } from './ExportSummary';

export function ExportForm({ timetable }: { timetable: Timetable }): ReactElement {
  const { schedule } = timetable;
  const { t } = useTranslation();
  const { clock, deviceInfo } = useAdapters();
  const { shareFile, status } = useShareTextFile();
  const today = useToday();
  const { defaultDate, maxDate } = getEndDateBounds(schedule, today);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const endDate = clampDate(chosenDate ?? defaultDate, today, maxDate);
  const eventCount = countOccurrences(schedule, { startDate: today, endDate });

  function exportCalendar(): Promise<void> {
    return shareFile({ fileName: `weekglass-${today}.ics`, mimeType: 'text/calendar' }, () =>
      buildCalendarFile(timetable, { endDate, now: clock.getNow(), timeZoneId: deviceInfo.getTimeZoneId() }),
    );
  }

  return (
    <>
      <ScreenBody>
        <ExportSummary timetable={timetable} eventCount={eventCount} endDate={endDate} />
        <View role="group" aria-label={t('calendarExport.endDate')} style={styles.calendar}>
          <Text variant="caption" color="textSecondary">
            {t('calendarExport.endDate')}
          </Text>
          <MonthCalendar
            today={today}
            selection={endDate}
            minDate={today}
            maxDate={maxDate}
            onSelectDate={setChosenDate}
          />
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
