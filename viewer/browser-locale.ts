import type { Locale } from '@/domain/text/localizer';

import { VIEWER_RESOURCES } from './translations';

/** Returns the first preferred language that has a translation, and the clock of the browser's own locale. */
export function getBrowserLocale(): Locale {
  const languageTag = navigator.languages.find((tag) => tag.replace(/-.*/, '') in VIEWER_RESOURCES) ?? 'en';
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { languageTag, uses24HourClock: !hour12 };
}
