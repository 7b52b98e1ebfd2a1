import {
  getFirstClassMonday,
  getOpeningMonday,
  listDatedColumns,
  listRotationMondays,
} from '@/domain/layout/dated-week';
import type { Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { describeWeekDates, describeWeekTag } from '@/domain/text/week-text';
import { addDays, DAYS_PER_WEEK, getLocalDate, getMonday, type IsoDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';

import { createButton, createElement, createIconButton } from './dom';
import { type PageContext, watchClock } from './page-context';
import { createSubjectList } from './subject-list';
import { createWeekGrid } from './week-grid';

function createTitleParts(schedule: Schedule, monday: IsoDate, today: IsoDate, localizer: Localizer): HTMLElement[] {
  const dates = createElement('h2', {}, describeWeekDates(listDatedColumns(schedule, monday), today, localizer));
  const tag = describeWeekTag(schedule, monday, localizer);
  return tag === null ? [dates] : [dates, createElement('b', { class: 'tag' }, tag)];
}

/** The screen shows the week of `monday`. Print also has the weeks that complete a rotation. */
function createWeekContent(schedule: Schedule, monday: IsoDate, today: IsoDate, context: PageContext): HTMLElement[] {
  const { localizer } = context;
  return listRotationMondays(schedule, monday).map((sectionMonday, index) =>
    createElement(
      'section',
      { class: index > 0 ? 'printed-week' : '' },
      index > 0 &&
        createElement('div', { class: 'week-title' }, ...createTitleParts(schedule, sectionMonday, today, localizer)),
      createWeekGrid(schedule, sectionMonday, today, context),
      createSubjectList(schedule, sectionMonday, localizer),
    ),
  );
}

/** Pages through dated weeks. Until the reader pages, it shows the first week in which a class is still to come. */
export function createWeeks(schedule: Schedule, { localizer, signal }: PageContext): HTMLElement {
  const { translate } = localizer;
  let chosenMonday: IsoDate | null = null;
  let shown = { monday: '', today: '' };
  let weekController = new AbortController();
  signal.addEventListener('abort', () => weekController.abort());

  const getCurrentMonday = (now: Date): IsoDate => getOpeningMonday(schedule, getLocalDate(now), getMinuteOfDay(now));
  const title = createElement('div', { class: 'week-title', 'aria-live': 'polite' });
  const todayButton = createButton(translate('week.today'), 'today-button', () =>
    chooseWeek(getCurrentMonday(new Date())),
  );
  const container = createElement('div');

  function updateWeek(now: Date): void {
    const today = getLocalDate(now);
    const currentMonday = getCurrentMonday(now);
    const monday = chosenMonday ?? getFirstClassMonday(schedule, currentMonday);
    if (monday === shown.monday && today === shown.today) return;
    shown = { monday, today };
    weekController.abort();
    weekController = new AbortController();
    todayButton.hidden = monday === currentMonday || monday === getMonday(today);
    title.replaceChildren(...createTitleParts(schedule, monday, today, localizer));
    container.replaceChildren(
      ...createWeekContent(schedule, monday, today, { localizer, signal: weekController.signal }),
    );
  }

  function chooseWeek(monday: IsoDate): void {
    chosenMonday = monday;
    updateWeek(new Date());
  }

  watchClock(signal, updateWeek);
  const bar = createElement(
    'div',
    { class: 'week-bar' },
    title,
    todayButton,
    createIconButton('previous', translate('week.previous'), () => chooseWeek(addDays(shown.monday, -DAYS_PER_WEEK))),
    createIconButton('next', translate('week.next'), () => chooseWeek(addDays(shown.monday, DAYS_PER_WEEK))),
  );
  return createElement('div', {}, bar, container);
}
