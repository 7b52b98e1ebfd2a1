import { describeTimeAndLocation } from '@/domain/import/draft-summary';
import type { SessionDraft } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';

import { createColorBar, createElement } from './dom';

type SessionGroup = [SessionDraft, ...SessionDraft[]];

function groupSessions(sessions: SessionDraft[], getKey: (session: SessionDraft) => string): SessionGroup[] {
  const groups = new Map<string, SessionGroup>();
  for (const session of sessions) {
    const key = getKey(session);
    const group = groups.get(key);
    if (group) group.push(session);
    else groups.set(key, [session]);
  }
  return [...groups.values()];
}

function createSubjectItem(sessions: SessionGroup, localizer: Localizer): HTMLElement {
  const lines = groupSessions(sessions, (session) => describeTimeAndLocation(session, localizer)).map((group) => {
    const weekdays = group.map(({ weekday }) => localizer.formatWeekday(weekday, 'short')).join(', ');
    return createElement('p', { class: 'caption' }, `${weekdays} ${describeTimeAndLocation(group[0], localizer)}`);
  });
  const text = createElement('div', {}, createElement('h3', {}, sessions[0].subject), ...lines);
  return createElement('li', { class: 'class-details' }, createColorBar(sessions[0].color), text);
}

/** Lists each subject in full, with its exact times and rooms. */
export function createSubjectList(sessions: SessionDraft[], localizer: Localizer): HTMLElement {
  const items = groupSessions(sessions, ({ subject }) => subject).map((group) => createSubjectItem(group, localizer));
  const heading = createElement('h2', {}, localizer.translate('viewer.subjects'));
  return createElement('section', { class: 'subjects' }, heading, createElement('ul', {}, ...items));
}
