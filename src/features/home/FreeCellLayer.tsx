import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { DatedColumn } from '@/domain/layout/dated-week';
import { listFreeCells } from '@/domain/layout/free-cells';
import type { WeekLayout } from '@/domain/layout/week-layout';
import { getWeekday } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { getRectStyle } from '@/ui/week-grid/grid-context';

/** Opens the editor with the date and time of the tapped cell. */
export function FreeCellLayer({ layout }: { layout: WeekLayout<DatedColumn> }): ReactElement[] {
  const colors = useColors();
  const navigation = useAppNavigation();
  const { translate, formatTime, formatWeekday } = useLocalizer();

  return listFreeCells(layout).flatMap(({ columnIndex, startMin, time, ...rect }) => {
    const { date, closure } = layout.columns[columnIndex]!.day;
    if (closure?.reason === 'dayOff') return [];
    const weekday = formatWeekday(getWeekday(date), 'long');
    return (
      <Pressable
        key={`${columnIndex} ${rect.top}`}
        role="button"
        aria-label={translate('home.freeCell', { weekday, time: formatTime(startMin) })}
        onPress={() => navigation.navigate('ClassEditor', { date, time })}
        style={({ pressed }) => [getRectStyle(rect), pressed && { backgroundColor: colors.accentSurface }]}
      />
    );
  });
}
