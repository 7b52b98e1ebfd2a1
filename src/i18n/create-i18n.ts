import type { i18n as I18n } from 'i18next';

import { en } from './en';
import { initializeI18n } from './initialize-i18n';
import { ko } from './ko';

const resources = { en: { translation: en }, ko: { translation: ko } };

export const LANGUAGES = Object.keys(resources);

export function createI18n(languageTag: string): I18n {
  return initializeI18n(languageTag, resources);
}
