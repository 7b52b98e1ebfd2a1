import { fitBlockContent, listLegibleBlocks } from '@/domain/layout/block-content';
import { listSubjects } from '@/domain/layout/block-text';
import { findCurrentBlock, listDatedColumns } from '@/domain/layout/dated-week';
import { fitPanelLabel, listDayOffPanels } from '@/domain/layout/day-off-panels';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import type { Schedule } from '@/domain/schedule/types';
import { describeClosure, describeDayHeading } from '@/domain/text/day-text';
import type { IsoDate } from '@/domain/time/date';

import { createClassBlock } from './class-block';
import { createElement, createLines, positionElement } from './dom';
import { createDayHeading, createRow } from './grid-frame';
import { watchGridSize } from './grid-size';
import { type PageContext, watchClock } from './page-context';

export function createWeekGrid(
  schedule: Schedule,
  monday: IsoDate,
  today: IsoDate,
  { localizer, signal }: PageContext,
): HTMLElement {
  const layout = computeWeekLayout(schedule, listDatedColumns(schedule, monday));
  const { columns, rows } = layout;
  const classBlocks = layout.blocks.map(({ occurrence, columnIndex }) =>
    createClassBlock(occurrence, columns[columnIndex]!.day.date, localizer),
  );
  const panels = listDayOffPanels(layout).map((panel) => ({
    ...panel,
    label: positionElement(createElement('div', { class: 'day-off-label' }), panel.labelRect),
  }));

  const header = createElement(
    'div',
    { class: 'grid-header' },
    ...columns.map(({ day }) =>
      createDayHeading(describeDayHeading(schedule, day, today, localizer), day.date === today),
    ),
  );
  const body = createElement(
    'div',
    { class: 'grid-body' },
    ...rows.map((row) => createRow(row, localizer)),
    ...columns.map((column) =>
      positionElement(createElement('div', { class: 'grid-column' }), { ...column, top: 0, height: 1 }),
    ),
    ...panels.flatMap(({ rect, label }) => [positionElement(createElement('div', { class: 'day-off' }), rect), label]),
    ...classBlocks.map(({ element }) => element),
  );

  watchGridSize(body, layout.totalWeight, signal, (gridSize) => {
    const blockContext = { gridSize, subjects: listSubjects(layout.blocks), fontScale: 1, localizer };
    for (const [index, block] of listLegibleBlocks(layout, gridSize.height).entries()) {
      const { element, showContent } = classBlocks[index]!;
      positionElement(element, block);
      showContent(fitBlockContent(block, blockContext));
    }
    for (const panel of panels) {
      const text = fitPanelLabel(describeClosure(panel.closure, localizer), panel, gridSize);
      panel.label.replaceChildren(createLines('b', text));
    }
  });

  watchClock(signal, (now) => {
    const currentBlock = findCurrentBlock(layout, now);
    for (const [index, { element }] of classBlocks.entries())
      element.classList.toggle('current', layout.blocks[index] === currentBlock);
  });

  return createElement(
    'div',
    { class: 'grid', role: 'group', 'aria-label': localizer.translate('viewer.grid') },
    header,
    body,
  );
}
