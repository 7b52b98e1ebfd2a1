import type { ReactElement } from 'react';

import type { DatedColumn } from '@/domain/layout/dated-week';
import { listFreeCells } from '@/domain/layout/free-cells';
import type { WeekLayout } from '@/domain/layout/week-layout';
import { getWeekday } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { useLocalizer } from '@/ui/use-localizer';

import { GridTarget } from './GridTarget';

/** Opens the editor with the date and time of the tapped cell. */
export function FreeCellLayer({ layout }: { layout: WeekLayout<DatedColumn> }): ReactElement[] {
  const navigation = useAppNavigation();
  const { translate, formatTime, formatWeekday } = useLocalizer();

  return listFreeCells(layout).flatMap(({ columnIndex, startMin, time, ...rect }) => {
    const { date, closure } = layout.columns[columnIndex]!.day;
    if (closure?.reason === 'dayOff') return [];
    const weekday = formatWeekday(getWeekday(date), 'long');
    return (
      <GridTarget
        key={`${columnIndex} ${rect.top}`}
        {...rect}
        accessibleName={translate('home.freeCell', { weekday, time: formatTime(startMin) })}
        onPress={() => navigation.navigate('ClassEditor', { date, time })}
      />
    );
  });
}
