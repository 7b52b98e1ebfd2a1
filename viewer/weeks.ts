import { getRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { getLocalDate } from '@/domain/time/date';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';

import { createElement } from './dom';
import { type PageContext, watchClock } from './page-context';
import { createWeekGrid } from './week-grid';

/** Returns one grid, or a selector and the grids of weeks A and B. The screen shows one of those, and print both. */
export function createWeeks(schedule: Schedule, context: PageContext): HTMLElement[] {
  if (!schedule.weekRotation) return [createWeekGrid(schedule, null, context)];

  const { translate } = context.localizer;
  let chosenWeek: RotationWeek | null = null;
  const weeks = ROTATION_WEEKS.map((letter) => ({
    letter,
    input: createElement('input', { type: 'radio', name: 'week' }),
    label: createElement('span'),
    section: createElement(
      'section',
      { class: 'week' },
      createElement('h2', {}, translate('common.rotationWeek', { letter })),
      createWeekGrid(schedule, letter, context),
    ),
  }));

  function updateWeeks(): void {
    const currentWeek = getRotationWeek(schedule, getLocalDate(new Date()));
    for (const { letter, input, label, section } of weeks) {
      input.checked = letter === (chosenWeek ?? currentWeek);
      label.textContent = translate(letter === currentWeek ? 'home.rotation.currentWeek' : 'common.rotationWeek', {
        letter,
      });
      section.classList.toggle('shown', input.checked);
    }
  }

  for (const { letter, input } of weeks) {
    input.addEventListener('change', () => {
      chosenWeek = letter;
      updateWeeks();
    });
  }
  watchClock(context.signal, updateWeeks);

  const selector = createElement(
    'div',
    { class: 'week-selector', role: 'radiogroup', 'aria-label': translate('home.rotation.selector') },
    ...weeks.map(({ input, label }) => createElement('label', {}, input, label)),
  );
  return [selector, ...weeks.map(({ section }) => section)];
}
