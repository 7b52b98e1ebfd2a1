import { type BlockContent, getBlockColors } from '@/domain/layout/block-content';
import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeOccurrence, describeReplacedDetails, listOccurrenceTags } from '@/domain/text/occurrence-text';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/theme/tokens';

import { showDialog } from './dialog';
import { createColorBar, createElement, createLines } from './dom';
import { createIcon } from './icons';

type ClassBlock = { element: HTMLElement; showContent: (content: BlockContent) => void };

function showClassDialog(occurrence: Occurrence, date: IsoDate, localizer: Localizer): void {
  const { formatDate, formatTimeRange, formatDuration } = localizer;
  const { subject, location, durationMin, color } = occurrence;
  const details = joinText([location, formatDuration(durationMin), ...listOccurrenceTags(occurrence, localizer)]);
  const replacedText = describeReplacedDetails(occurrence, localizer);
  const text = createElement(
    'div',
    {},
    createElement('p', {}, joinText([formatDate(date, 'full'), formatTimeRange(occurrence)])),
    createElement('p', { class: 'secondary-text' }, details),
    replacedText && createElement('s', { class: 'secondary-text' }, replacedText),
  );
  showDialog(subject, [createElement('div', { class: 'class-details' }, createColorBar(color), text)], localizer);
}

/** A block opens its class's full text, which the block itself may have to shorten. */
export function createClassBlock(occurrence: Occurrence, date: IsoDate, localizer: Localizer): ClassBlock {
  const face = createElement('span', { class: `block-content ${occurrence.status}` });
  for (const [scheme, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
    const { fill, text } = getBlockColors(occurrence, colors);
    face.style.setProperty(`--${scheme}-block-fill`, fill);
    face.style.setProperty(`--${scheme}-block-text`, text);
  }
  const accessibleName = describeOccurrence(occurrence, localizer.formatWeekday(getWeekday(date), 'long'), localizer);
  const element = createElement('button', { type: 'button', class: 'block', 'aria-label': accessibleName }, face);
  element.addEventListener('click', () => showClassDialog(occurrence, date, localizer));

  function showContent({
    caption,
    subject,
    location,
    testLabel,
    marks,
    padding,
    isLocationChanged,
  }: BlockContent): void {
    face.style.padding = `${padding.top}px ${padding.right}px 0 0`;
    face.replaceChildren(
      createLines('span', caption),
      createLines('b', subject),
      createLines(isLocationChanged ? 'u' : 'span', location),
      createElement('span', { class: 'test-pill' }, testLabel && createLines('b', testLabel)),
      createElement('span', { class: 'marks' }, ...marks.map(createIcon)),
    );
  }

  return { element, showContent };
}
