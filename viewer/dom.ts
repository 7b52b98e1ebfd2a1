import type { FittedText } from '@/domain/layout/fit-text';
import type { GridRect } from '@/domain/layout/week-layout';

import { createIcon, type IconName } from './icons';

type Child = Node | string | null | undefined | false;

/** A string in `children` becomes a text node, so it is never parsed as markup. Empty children are skipped. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  attributes: Record<string, string> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  for (const child of children) if (child) element.append(child);
  return element;
}

/** Uses the style object, because the content security policy refuses a `style` attribute. */
export function positionElement(element: HTMLElement, rect: GridRect): HTMLElement {
  for (const edge of ['left', 'top', 'width', 'height'] as const) element.style[edge] = `${rect[edge] * 100}%`;
  element.style.position = 'absolute';
  return element;
}

export function createColorBar(color: string | null): HTMLElement {
  const bar = createElement('span', { class: 'color-bar' });
  if (color) bar.style.background = color;
  return bar;
}

export function createButton(label: string, className: string, onClick: () => void): HTMLElement {
  const button = createElement('button', { type: 'button', class: `button ${className}` }, label);
  button.addEventListener('click', onClick);
  return button;
}

export function createIconButton(icon: IconName, label: string, onClick: () => void): HTMLElement {
  const button = createButton('', 'icon-button', onClick);
  button.setAttribute('aria-label', label);
  button.append(createIcon(icon));
  return button;
}

export function createLines(tagName: 'b' | 'span' | 'u', { lines, fontSize, lineHeight }: FittedText): HTMLElement {
  const element = createElement(tagName, { class: 'lines' }, lines.join('\n'));
  element.style.fontSize = `${fontSize}px`;
  element.style.lineHeight = `${lineHeight}px`;
  return element;
}
