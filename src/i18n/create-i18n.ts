import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { ko } from './ko';

const resources = { en: { translation: en }, ko: { translation: ko } };

export const LANGUAGES = Object.keys(resources);

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: languageTag,
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    initAsync: false,
    // The strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
