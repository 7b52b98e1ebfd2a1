import type { TimetableDraft } from '@/domain/timetable/app-data';

import { createBrand, createGetAppButton, createOpenInAppLink } from './app-links';
import { createButton, createElement } from './dom';
import type { PageContext } from './page-context';
import { createStatusCard } from './status-card';
import { createWeeks } from './weeks';

export function createTimetablePage({ name, schedule }: TimetableDraft, context: PageContext): HTMLElement[] {
  const { localizer } = context;
  const { translate } = localizer;
  const count = schedule.sessions.length;
  const summary = count > 0 ? translate('common.classCount', { count }) : translate('common.noClassesYet');

  const actions = createElement(
    'div',
    { class: 'actions' },
    createButton(translate('viewer.print'), 'print-button', () => window.print()),
    createGetAppButton(localizer),
    createOpenInAppLink(localizer),
  );
  const title = createElement(
    'div',
    {},
    createElement('h1', {}, name),
    createElement('p', { class: 'caption' }, summary),
  );
  const main = createElement(
    'main',
    { class: 'timetable-page' },
    createElement('div', { class: 'overview' }, title, count > 0 && createStatusCard(schedule, context)),
    createWeeks(schedule, context),
  );
  return [
    createElement('header', { class: 'top-bar' }, createBrand(localizer), actions),
    main,
    createElement('footer', { class: 'caption' }, translate('viewer.privacy')),
  ];
}
