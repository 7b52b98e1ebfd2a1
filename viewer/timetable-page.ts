import { buildSchedule } from '@/domain/schedule/schedule';
import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { createSession } from '@/domain/timetable/session-edits';

import { createBrand, createGetAppButton, createOpenInAppLink } from './app-links';
import { createButton, createElement } from './dom';
import type { PageContext } from './page-context';
import { createStatusCard } from './status-card';
import { createSubjectList } from './subject-list';
import { createWeeks } from './weeks';

function buildDraftSchedule({ sessions, ...fields }: TimetableDraft): Schedule {
  const id = 'shared';
  const timetable = { ...fields, id, kind: 'imported', label: null, createdAt: new Date().toISOString() } as const;
  const storedSessions = sessions.map((session) => createSession(session, id));
  return buildSchedule({ timetables: [timetable], sessions: storedSessions, vacations: [] }, id);
}

export function createTimetablePage(draft: TimetableDraft, context: PageContext): HTMLElement[] {
  const { localizer } = context;
  const { translate } = localizer;
  const schedule = buildDraftSchedule(draft);
  const hasClasses = draft.sessions.length > 0;
  const summary = joinText([
    hasClasses ? translate('common.classCount', { count: draft.sessions.length }) : translate('common.noClassesYet'),
    draft.weekRotation && translate('viewer.rotation'),
  ]);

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
    createElement('h1', {}, draft.name),
    createElement('p', { class: 'caption' }, summary),
  );
  const main = createElement(
    'main',
    { class: 'timetable-page' },
    createElement('div', { class: 'overview' }, title, hasClasses && createStatusCard(schedule, context)),
    ...createWeeks(schedule, context),
    hasClasses && createSubjectList(schedule.sessions, localizer),
  );
  return [
    createElement('header', { class: 'top-bar' }, createBrand(localizer), actions),
    main,
    createElement('footer', { class: 'caption' }, translate('viewer.privacy')),
  ];
}
