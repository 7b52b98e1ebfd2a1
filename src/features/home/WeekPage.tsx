import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { listLegibleBlocks } from '@/domain/layout/block-content';
import { type DatedColumn, findCurrentOrNextBlock, listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout, type GridBlock, type WeekLayout } from '@/domain/layout/week-layout';
import type { Schedule } from '@/domain/schedule/types';
import { listWeekdayNames } from '@/domain/text/week-text';
import type { IsoDate } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { ClassLayer } from '@/ui/week-grid/ClassLayer';
import { DayHeadings } from '@/ui/week-grid/DayHeadings';
import { DayOffLayer } from '@/ui/week-grid/DayOffLayer';
import { useGridSize } from '@/ui/week-grid/grid-context';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { CurrentClassLayer } from './CurrentClassLayer';
import { FreeCellLayer } from './FreeCellLayer';
import { ShortClassTargetLayer } from './ShortClassTargetLayer';

type WeekLayersProps = { layout: WeekLayout<DatedColumn>; onPressDate: (date: IsoDate) => void };

function WeekLayers({ layout, onPressDate }: WeekLayersProps): ReactElement {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const { columns } = layout;
  const blocks = listLegibleBlocks(layout, useGridSize().height);
  // A callback that changed with `columns` would re-render every block.
  const openEditor = useLatestCallback(({ occurrence, columnIndex }: GridBlock) =>
    navigation.navigate('ClassEditor', { sessionId: occurrence.sessionId, date: columns[columnIndex]!.day.date }),
  );

  return (
    <>
      <FreeCellLayer layout={layout} />
      <DayOffLayer layout={layout} onPressDate={onPressDate} />
      <ShortClassTargetLayer blocks={blocks} onPressBlock={openEditor} />
      <ClassLayer blocks={blocks} columnNames={listWeekdayNames(columns, localizer)} onPressBlock={openEditor} />
      <CurrentClassLayer layout={{ ...layout, blocks }} />
    </>
  );
}

/** The editable grid of one week. */
export function WeekPage({ schedule, monday }: { schedule: Schedule; monday: IsoDate }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const layout = computeWeekLayout(schedule, listDatedColumns(schedule, monday));
  const currentOrNextBlock = useAppState(({ now }) => findCurrentOrNextBlock(layout, now));
  const openDay = (date: IsoDate): void => navigation.navigate('Day', { date });

  return (
    <WeekGrid
      layout={layout}
      headings={<DayHeadings schedule={schedule} columns={layout.columns} today={today} onPressDate={openDay} />}
      revealedRect={currentOrNextBlock}
    >
      <WeekLayers layout={layout} onPressDate={openDay} />
    </WeekGrid>
  );
}
