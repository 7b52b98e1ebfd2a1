import { APP_IMPORT_URL, config } from '@/config';
import type { Localizer } from '@/domain/text/localizer';

import { showDialog } from './dialog';
import { createButton, createElement } from './dom';

export function createBrand({ translate }: Localizer): HTMLElement {
  return createElement('span', { class: 'brand' }, translate('common.appName'));
}

export function createOpenInAppLink({ translate }: Localizer): HTMLElement {
  const href = APP_IMPORT_URL + location.hash;
  return createElement('a', { class: 'button primary', href }, translate('viewer.openInApp'));
}

function showStoreDialog(localizer: Localizer): void {
  const { translate } = localizer;
  const links = (['appStore', 'playStore'] as const).flatMap((store) => {
    const href = config[`${store}Url`];
    return href ? [createElement('a', { class: 'button primary', href }, translate(`viewer.${store}`))] : [];
  });
  const description = createElement('p', { class: 'secondary-text' }, translate('viewer.appDescription'));
  const availability = links.length > 0 ? links : [createElement('p', {}, translate('viewer.notInStores'))];
  showDialog(translate('viewer.getApp'), [description, ...availability], localizer);
}

export function createGetAppButton(localizer: Localizer): HTMLElement {
  return createButton(localizer.translate('viewer.getApp'), 'secondary', () => showStoreDialog(localizer));
}
