import type { LinkError } from '@/domain/formats/link/decode-share-link';
import { CLASS_PALETTE } from '@/domain/layout/color';
import type { Localizer } from '@/domain/text/localizer';

import { createBrand, createGetAppButton, createOpenInAppLink } from './app-links';
import { createElement, positionElement } from './dom';

/** A block without a colour is drawn as a dashed outline. */
const ILLUSTRATION_BLOCKS = [
  { left: 0, top: 0, height: 0.48, color: CLASS_PALETTE.blue },
  { left: 0, top: 0.62, height: 0.38, color: CLASS_PALETTE.violet },
  { left: 0.25, top: 0.18, height: 0.36, color: CLASS_PALETTE.coral },
  { left: 0.25, top: 0.66, height: 0.34, color: CLASS_PALETTE.lime },
  { left: 0.5, top: 0.26, height: 0.46 },
  { left: 0.75, top: 0, height: 0.34 },
  { left: 0.75, top: 0.48, height: 0.52 },
];

function createIllustration(): HTMLElement {
  const blocks = ILLUSTRATION_BLOCKS.map(({ color, ...rect }) => {
    const block = createElement('span', { class: color ? 'filled' : 'missing' });
    if (color) block.style.color = color;
    return positionElement(block, { ...rect, width: 0.25 });
  });
  return createElement('div', { class: 'illustration' }, ...blocks);
}

export function createErrorPage(error: LinkError, localizer: Localizer): HTMLElement[] {
  const { translate } = localizer;
  // The decoder ignores a fragment that is too short for a timetable, which here means a link that was cut off.
  const cause = error === 'noFragment' && location.href.includes('#') ? 'corrupt' : error;
  const main = createElement(
    'main',
    { class: 'error-page' },
    createIllustration(),
    createElement('h1', {}, translate(cause === 'noFragment' ? 'viewer.missingTitle' : 'viewer.unreadableTitle')),
    createElement('p', { class: 'secondary-text' }, translate(`viewer.errors.${cause}`)),
    cause === 'newerVersion' && createOpenInAppLink(localizer),
    createGetAppButton(localizer),
  );
  return [createElement('header', { class: 'top-bar' }, createBrand(localizer)), main];
}
