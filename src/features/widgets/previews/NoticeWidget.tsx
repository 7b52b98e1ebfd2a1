import Calendar from 'lucide-react-native/icons/calendar';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';

import type { PreviewProps } from './preview-props';
import { WidgetText } from './WidgetText';

const TITLE_HEIGHT_RATIO = 0.24;
const ICON_HEIGHT_RATIO = 0.18;

/** What every widget shows until school starts, after the term and for a timetable without classes. */
export function NoticeWidget({
  preview: { entry, timetable },
  height,
}: PreviewProps & { height: number }): ReactElement {
  if (entry.phase !== 'vacation') {
    return (
      <View style={styles.message}>
        <Icon icon={Calendar} color="textSecondary" size={26} />
        <WidgetText isBold size={14} numberOfLines={2} style={styles.messageTitle}>
          {entry.title}
        </WidgetText>
        <WidgetText>{timetable.label ?? entry.subtitle}</WidgetText>
      </View>
    );
  }
  return (
    <>
      <View style={styles.header}>
        <Icon icon={TreePalm} color="accent" size={height * ICON_HEIGHT_RATIO} />
        <WidgetText isBold size={11.5} color="textSecondary" style={styles.label}>
          {timetable.label}
        </WidgetText>
      </View>
      <View style={styles.vacation}>
        <WidgetText isBold size={height * TITLE_HEIGHT_RATIO}>
          {entry.title}
        </WidgetText>
        <WidgetText isBold size={14}>
          {entry.subtitle}
        </WidgetText>
        <WidgetText>{entry.dayText}</WidgetText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  messageTitle: { marginTop: 8, textAlign: 'center' },
  header: { flexDirection: 'row', gap: 6 },
  label: { flex: 1, textAlign: 'right' },
  vacation: { gap: 1 },
});
