import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import type { RowState } from '@/domain/widgets/row-states';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { WidgetTag } from './WidgetTag';
import { WidgetText } from './WidgetText';

type ScheduleRowProps = Pick<RowState, 'row' | 'status'> & { timer: ReactNode };

export function ScheduleRow({ row, status, timer }: ScheduleRowProps): ReactElement {
  const colors = useColors();
  const isDone = status === 'done';
  const isMuted = isDone || row.isCancelled;
  const detail = joinText(
    row.isCancelled ? [row.periodText, row.tagText, row.note] : [row.periodText, row.location, row.note],
  );
  const titleColor = isMuted ? 'textSecondary' : 'text';
  const timeStyle = { width: useLocalizer().uses24HourClock ? 42 : 66 };

  return (
    <View style={[styles.row, status === 'current' && { backgroundColor: colors.accentSurface }]}>
      <View style={timeStyle}>
        <WidgetText isBold size={13} color={titleColor}>
          {row.startText}
        </WidgetText>
        <WidgetText>{row.endText}</WidgetText>
      </View>
      <View style={[styles.colorBar, { backgroundColor: isMuted ? colors.line : row.color }]} />
      <View style={styles.subject}>
        <WidgetText isBold size={15} color={titleColor} style={row.isCancelled && styles.cancelled}>
          {row.subject}
        </WidgetText>
        {detail !== '' && <WidgetText>{detail}</WidgetText>}
      </View>
      {!isMuted && <WidgetTag text={row.tagText} />}
      {isDone && <Icon icon={Check} color="textSecondary" size={16} />}
      {timer && (
        <WidgetText isBold size={14} color="accent">
          {timer}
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
  cancelled: { textDecorationLine: 'line-through' },
  subject: { flex: 1 },
});
