import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEK_BODY_SIZE } from '@/domain/widgets/week-blocks';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import type { PreviewProps } from './preview-props';
import { PreviewBlock } from './PreviewBlock';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const CAPTION_HEIGHT = 12;
const UNCAPTIONED_BODY_SIZE = { ...WEEK_BODY_SIZE, height: WEEK_BODY_SIZE.height + CAPTION_HEIGHT };

export function WeekWidget({ preview: { week, blocks, template, timetable } }: PreviewProps): ReactElement {
  const colors = useColors();
  const bodySize = week.columns.some(({ caption }) => caption !== '') ? WEEK_BODY_SIZE : UNCAPTIONED_BODY_SIZE;

  return (
    <>
      <WidgetHeader heading={week.heading} detail={timetable.title} />
      <View style={styles.columns}>
        {week.columns.map(({ weekday, text, caption }) => {
          const isToday = week.hasToday && weekday === template.weekday;
          return (
            <View key={weekday} style={styles.column}>
              <WidgetText
                isBold={isToday}
                color={isToday ? 'onAccent' : 'textSecondary'}
                style={[styles.weekday, isToday && { backgroundColor: colors.accent }]}
              >
                {text}
              </WidgetText>
              {caption !== '' && <WidgetText size={10}>{caption}</WidgetText>}
            </View>
          );
        })}
      </View>
      <View style={bodySize}>
        {blocks.map(({ block, isCurrent }, index) => (
          <PreviewBlock
            key={index}
            block={{ ...block, title: block.shortTitle || block.title }}
            parentSize={bodySize}
            isCurrent={isCurrent}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  weekday: { width: 42, paddingVertical: 3, textAlign: 'center', borderRadius: RADII.pill, overflow: 'hidden' },
});
