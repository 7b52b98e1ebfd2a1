import type { Localizer } from '@/domain/text/localizer';

import { createButton, createElement } from './dom';

/** Shows a modal that Escape, its Close button and a click on the backdrop all close. */
export function showDialog(title: string, content: HTMLElement[], { translate }: Localizer): void {
  const closeButton = createButton(translate('common.close'), 'secondary', () => dialog.close());
  const body = createElement('div', { class: 'dialog-body' }, createElement('h2', {}, title), ...content, closeButton);
  const dialog: HTMLDialogElement = createElement('dialog', { 'aria-label': title }, body);
  // `body` fills the dialog, so only the backdrop has the dialog itself as its target.
  dialog.addEventListener('click', (event) => event.target === dialog && dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}
