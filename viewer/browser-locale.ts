import type { Locale } from '@/domain/text/localizer';

import { VIEWER_RESOURCES } from './translations';

/** Returns the first preferred language that has a translation, and the clock of the browser's own locale. */
export function getBrowserLocale(): Locale {
  const languages = navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { languageTag: languages.find((language) => language in VIEWER_RESOURCES) ?? 'en', uses24HourClock: !hour12 };
}
