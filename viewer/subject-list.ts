import type { Localizer } from '@/domain/localizer';
import type { SessionDraft } from '@/domain/schemas';
import { joinText } from '@/domain/session-text';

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

/** `09:00–09:50 · Week A · Room 3`. */
function describeSlot(session: SessionDraft, { translate, formatTimeRange }: Localizer): string {
  const week = session.rotationWeek && translate('common.rotationWeek', { letter: session.rotationWeek });
  return joinText([formatTimeRange(session), week, session.location]);
}

function createSubjectItem(sessions: SessionGroup, localizer: Localizer): HTMLElement {
  const lines = groupSessions(sessions, (session) => describeSlot(session, localizer)).map((group) => {
    const weekdays = group.map(({ weekday }) => localizer.formatWeekday(weekday, 'short')).join(', ');
    return createElement('p', { class: 'caption' }, `${weekdays} ${describeSlot(group[0], localizer)}`);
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
