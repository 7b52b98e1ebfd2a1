import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import type { PreviewProps } from './preview-props';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

export function ClassCountWidget({
  preview: { entry, template, timetable, rows, progressText },
}: PreviewProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <View>
        <WidgetHeader heading={template.weekdayText} detail={joinText([timetable.label, template.rotationText])} />
        <View style={styles.count}>
          <WidgetText isBold size={56}>
            {rows.length}
          </WidgetText>
          <WidgetText isBold size={14}>
            {template.countUnit}
          </WidgetText>
        </View>
      </View>
      <View>
        <WidgetText size={11.5}>{progressText}</WidgetText>
        {rows.length === 0 ? (
          <WidgetText isBold size={11.5} style={styles.next}>
            {joinText([entry.dayText, entry.timeText], ' ')}
          </WidgetText>
        ) : (
          <View style={styles.pills}>
            {rows.map(({ row, status }, index) => (
              <View
                key={index}
                style={[styles.pill, { backgroundColor: status === 'done' ? colors.line : row.color }]}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  next: { marginTop: 2 },
  pills: { flexDirection: 'row', gap: 3, marginTop: 8 },
  pill: { flex: 1, height: 9, borderRadius: RADII.pill },
});
