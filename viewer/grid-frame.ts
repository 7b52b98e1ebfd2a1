import { getRowLabel, type GridRow } from '@/domain/layout/week-layout';
import type { DayHeadingText } from '@/domain/text/day-text';
import type { Localizer } from '@/domain/text/localizer';
import { getDayPeriodLabel } from '@/domain/text/week-text';

import { createElement, positionElement } from './dom';

/** Screen readers skip the rows, because each block names its own time. */
export function createRow(row: GridRow, localizer: Localizer): HTMLElement {
  const { number, time } = getRowLabel(row, localizer);
  const dayPeriod = createElement('span', {}, getDayPeriodLabel(row, localizer));
  const label = createElement('div', { class: 'row-label' }, number && createElement('b', {}, number), time);
  if (localizer.hasLeadingDayPeriod) label.prepend(dayPeriod);
  else label.append(dayPeriod);
  const element = createElement('div', { class: `grid-row ${row.kind}`, 'aria-hidden': 'true' }, label);
  return positionElement(element, { ...row, left: 0, width: 1 });
}

export function createDayHeading(
  { weekday, dayOfMonth, caption, accessibleName }: DayHeadingText,
  isToday: boolean,
): HTMLElement {
  return createElement(
    'div',
    { class: isToday ? 'day-heading today' : 'day-heading', role: 'img', 'aria-label': accessibleName },
    weekday,
    createElement('b', { class: 'day-of-month' }, dayOfMonth),
    caption && createElement('b', { class: 'day-caption' }, caption),
  );
}
