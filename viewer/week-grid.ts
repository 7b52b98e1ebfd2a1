import { computeWeekLayout, getRowLabel, type GridRow } from '@/domain/layout/week-layout';
import { getDayStatus } from '@/domain/schedule/day-status';
import { listOccurrences } from '@/domain/schedule/occurrences';
import { filterByRotationWeek, getRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { getLocalDate, getWeekday } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import type { RotationWeek } from '@/domain/timetable/schemas';

import { createClassBlock } from './class-block';
import { createElement, positionElement } from './dom';
import { watchGridSize } from './grid-size';
import { type PageContext, watchClock } from './page-context';

/** Screen readers skip the axes, because each block names its own day and time. */
function createRow(row: GridRow, localizer: Localizer): HTMLElement {
  const { number, time } = getRowLabel(row, localizer);
  const label = createElement('div', { class: 'row-label' }, number && createElement('b', {}, number), time);
  const element = createElement('div', { class: `grid-row ${row.kind}`, 'aria-hidden': 'true' }, label);
  return positionElement(element, { ...row, left: 0, width: 1 });
}

export function createWeekGrid(
  schedule: Schedule,
  week: RotationWeek | null,
  { localizer, signal }: PageContext,
): HTMLElement {
  const layout = computeWeekLayout(filterByRotationWeek(schedule.sessions, week), schedule.timetable.periods);
  const blocks = layout.blocks.map((block) => createClassBlock(block, localizer));
  const weekdays = layout.columns.map(({ weekday }) => ({
    weekday,
    element: createElement('span', {}, localizer.formatWeekday(weekday, 'short')),
  }));

  const header = createElement(
    'div',
    { class: 'grid-header', 'aria-hidden': 'true' },
    ...weekdays.map(({ element }) => element),
  );
  const body = createElement(
    'div',
    { class: 'grid-body' },
    ...layout.rows.map((row) => createRow(row, localizer)),
    ...layout.columns.map((column) =>
      positionElement(createElement('div', { class: 'grid-column' }), { ...column, top: 0, height: 1 }),
    ),
    ...blocks.map(({ element }) => element),
  );
  watchGridSize(body, layout.totalWeight, signal, (gridSize) => {
    for (const block of blocks) block.fitText(gridSize);
  });

  watchClock(signal, (now) => {
    const today = getLocalDate(now);
    const isCurrentWeek = getRotationWeek(schedule, today) === week;
    const status = getDayStatus(listOccurrences(schedule, today), getMinuteOfDay(now));
    const currentSession = isCurrentWeek && status.phase === 'inClass' ? status.current : null;
    for (const { element, weekday } of weekdays)
      element.classList.toggle('today', isCurrentWeek && weekday === getWeekday(today));
    for (const { element, session } of blocks) element.classList.toggle('current', session === currentSession);
  });

  return createElement(
    'div',
    { class: 'grid', role: 'group', 'aria-label': localizer.translate('viewer.grid') },
    header,
    body,
  );
}
