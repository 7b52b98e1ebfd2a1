import { fitBlockText } from '@/domain/layout/block-text';
import { getBlockTextColor } from '@/domain/layout/color';
import type { FittedText, Size } from '@/domain/layout/fit-text';
import type { GridBlock } from '@/domain/layout/week-layout';
import type { SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeSession } from '@/domain/text/session-text';

import { showDialog } from './dialog';
import { createColorBar, createElement, positionElement } from './dom';

/** The inset of `.block-content` and the space beside its text, on both sides. */
const TEXT_INSET = 7;
const WIDE_COLUMN_WIDTH = 130;
const WIDE_COLUMN_FONT_SCALE = 1.2;

type ClassBlock = { session: SessionDraft; element: HTMLElement; fitText: (gridSize: Size) => void };

function createLines(tagName: 'b' | 'span', { lines, fontSize, lineHeight }: FittedText): HTMLElement {
  const element = createElement(tagName, {}, lines.join('\n'));
  element.style.fontSize = `${fontSize}px`;
  element.style.lineHeight = `${lineHeight}px`;
  return element;
}

function showClassDialog(session: SessionDraft, localizer: Localizer): void {
  const { translate, formatWeekday, formatTimeRange, formatDuration } = localizer;
  const week = session.rotationWeek && translate('common.rotationWeek', { letter: session.rotationWeek });
  const text = createElement(
    'div',
    {},
    createElement('p', {}, `${formatWeekday(session.weekday, 'long')} ${formatTimeRange(session)}`),
    createElement(
      'p',
      { class: 'secondary-text' },
      joinText([session.location, formatDuration(session.durationMin), week]),
    ),
  );
  showDialog(
    session.subject,
    [createElement('div', { class: 'class-details' }, createColorBar(session.color), text)],
    localizer,
  );
}

/** A block opens its class's full text, which the block itself may have to truncate. */
export function createClassBlock({ session, ...rect }: GridBlock, localizer: Localizer): ClassBlock {
  const blockContent = createElement('span', { class: 'block-content' });
  blockContent.style.background = session.color;
  blockContent.style.color = getBlockTextColor(session.color);
  const element = createElement(
    'button',
    { type: 'button', class: 'block', 'aria-label': describeSession(session, localizer) },
    blockContent,
  );
  element.addEventListener('click', () => showClassDialog(session, localizer));

  function fitText(gridSize: Size): void {
    const box = { width: rect.width * gridSize.width - TEXT_INSET, height: rect.height * gridSize.height - TEXT_INSET };
    const { subject, location } = fitBlockText(
      session,
      box,
      box.width >= WIDE_COLUMN_WIDTH ? WIDE_COLUMN_FONT_SCALE : 1,
    );
    blockContent.replaceChildren(createLines('b', subject), createLines('span', location));
  }

  return { session, element: positionElement(element, rect), fitText };
}
