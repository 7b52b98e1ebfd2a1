import { createInstance, type i18n as I18n, type Resource } from 'i18next';

/** Imports no strings itself, so that the viewer bundles only the ones that it passes. */
export function initializeI18n(languageTag: string, resources: Resource): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: languageTag,
    fallbackLng: 'en',
    supportedLngs: Object.keys(resources),
    initAsync: false,
    // The strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
