import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { listFreeCells } from '@/domain/layout/free-cells';
import type { WeekLayout } from '@/domain/layout/week-layout';
import type { RotationWeek } from '@/domain/timetable/schemas';
import { useAppNavigation } from '@/navigation/routes';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { getRectStyle } from '@/ui/week-grid/grid-context';

type FreeCellLayerProps = { layout: WeekLayout; rotationWeek: RotationWeek | null };

/** Opens the editor with the day and time of the tapped cell. */
export function FreeCellLayer({ layout, rotationWeek }: FreeCellLayerProps): ReactElement[] {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { formatTime, formatWeekday } = useLocalizer();

  return listFreeCells(layout).map(({ slot, ...rect }) => (
    <Pressable
      key={`${slot.weekday}-${slot.startMin}`}
      role="button"
      aria-label={t('home.freeCell', { weekday: formatWeekday(slot.weekday, 'long'), time: formatTime(slot.startMin) })}
      onPress={() => navigation.navigate('ClassEditor', { slot: { ...slot, rotationWeek } })}
      style={({ pressed }) => [getRectStyle(rect), pressed && { backgroundColor: colors.accentSurface }]}
    />
  ));
}
