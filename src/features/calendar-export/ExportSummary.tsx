import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { IsoDate } from '@/domain/time/date';
import type { Timetable } from '@/domain/timetable/app-data';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

type ExportSummaryProps = { timetable: Timetable; eventCount: number; endDate: IsoDate };

export function ExportSummary({ timetable, eventCount, endDate }: ExportSummaryProps): ReactElement {
  const colors = useColors();
  const { translate, formatDate } = useLocalizer();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      <Icon icon={CalendarPlus} color="accent" size={26} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <CompactText variant="bodyBold">{getTimetableTitle(timetable)}</CompactText>
          <CompactText variant="labelBold" color="accent">
            {translate('calendarExport.eventCount', { count: eventCount })}
          </CompactText>
        </View>
        <CompactText variant="caption" color="textSecondary">
          {translate('calendarExport.range', { date: formatDate(endDate, 'dayMonthYear') })}
        </CompactText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: RADII.card },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
