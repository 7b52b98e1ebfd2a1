import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowState } from '@/domain/widgets/lookup';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { WidgetText } from './WidgetText';

type ScheduleRowProps = Pick<RowState, 'row' | 'status'> & { timerPhrase: string | undefined };

export function ScheduleRow({ row, status, timerPhrase }: ScheduleRowProps): ReactElement {
  const colors = useColors();
  const isDone = status === 'done';
  const titleColor = isDone ? 'textSecondary' : 'text';
  const timeStyle = { width: useLocalizer().uses24HourClock ? 42 : 66 };

  return (
    <View style={[styles.row, status === 'current' && { backgroundColor: colors.accentSurface }]}>
      <View style={timeStyle}>
        <WidgetText isBold size={13} color={titleColor}>
          {row.startText}
        </WidgetText>
        <WidgetText>{row.endText}</WidgetText>
      </View>
      <View style={[styles.colorBar, { backgroundColor: isDone ? colors.line : row.color }]} />
      <View style={styles.subject}>
        <WidgetText isBold size={15} color={titleColor}>
          {row.subject}
        </WidgetText>
        {row.location !== '' && <WidgetText>{row.location}</WidgetText>}
      </View>
      {isDone && <Icon icon={Check} color="textSecondary" size={16} />}
      {timerPhrase !== undefined && (
        <WidgetText isBold size={14} color="accent">
          {timerPhrase}
        </WidgetText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    maxHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -7,
    paddingHorizontal: 9,
    borderRadius: RADII.button,
  },
  colorBar: { width: 4, height: 32, borderRadius: RADII.pill },
  subject: { flex: 1 },
});
