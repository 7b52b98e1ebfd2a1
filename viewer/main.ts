// Evaluated before any module that builds a schema.
import './zod-config';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { joinText } from '@/domain/text/join-text';
import { createLocalizer } from '@/i18n/create-localizer';
import { initializeI18n } from '@/i18n/initialize-i18n';

import { getBrowserLocale } from './browser-locale';
import { createErrorPage } from './error-page';
import { applyTheme } from './theme';
import { createTimetablePage } from './timetable-page';
import { VIEWER_RESOURCES } from './translations';

const locale = getBrowserLocale();
const localizer = createLocalizer(initializeI18n(locale.languageTag, VIEWER_RESOURCES), locale);
let pageController = new AbortController();

function renderPage(): void {
  pageController.abort();
  pageController = new AbortController();
  const result = decodeShareLink(location.hash);
  const context = { localizer, signal: pageController.signal };
  document.title = joinText([result.ok ? result.value.name : null, localizer.translate('common.appName')]);
  document.body.replaceChildren(
    ...(result.ok ? createTimetablePage(result.value, context) : createErrorPage(result.error, localizer)),
  );
}

document.documentElement.lang = locale.languageTag;
applyTheme();
renderPage();
window.addEventListener('hashchange', renderPage);
