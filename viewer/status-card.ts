import type { Schedule } from '@/domain/schedule/types';
import { buildStatusCard, type StatusCardContent } from '@/domain/text/status-card';

import { createColorBar, createElement } from './dom';
import { type PageContext, watchClock } from './page-context';

function createTextPair(className: string, title: string, caption: string): HTMLElement {
  return createElement(
    'div',
    { class: className },
    createElement('b', {}, title),
    createElement('p', { class: 'caption' }, caption),
  );
}

function createContent({ title, description, color, countdown }: StatusCardContent): HTMLElement[] {
  const content = [createColorBar(color), createTextPair('status-text', title, description)];
  if (!countdown) return content;
  const progressBar = createElement('div', { class: 'progress-bar' });
  progressBar.style.setProperty('--progress', String(countdown.progress));
  return [...content, createTextPair('countdown', countdown.remainingText, countdown.deadlineText), progressBar];
}

/** The current or next class, by the browser's clock. */
export function createStatusCard(schedule: Schedule, { localizer, signal }: PageContext): HTMLElement {
  const card = createElement('div', { class: 'status-card' });
  watchClock(signal, (now) => card.replaceChildren(...createContent(buildStatusCard(schedule, now, localizer))));
  return card;
}
