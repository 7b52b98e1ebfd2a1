import type { GridRect } from '@/domain/layout/week-layout';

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
