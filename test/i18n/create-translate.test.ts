import { createI18n, LANGUAGES } from '@/i18n/create-i18n';
import { createTranslate } from '@/i18n/create-translate';

function listStrings(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: prefix + name.replace(/_(one|other)$/, ''), text: value }
      : listStrings(value, `${prefix}${name}.`),
  );
}

test.each(LANGUAGES.flatMap((language) => [0, 1, 2].map((count) => [language, count])))(
  'every %s string equals that of i18next at count %i',
  (language, count) => {
    const i18n = createI18n(language);
    const translate = createTranslate(i18n.t);

    for (const { key, text } of listStrings(i18n.getResourceBundle(language, 'translation'))) {
      const names = [...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
      const values = { ...Object.fromEntries(names.map((name) => [name, `<${name}>`])), count };
      expect(translate(key, values)).toBe(i18n.t(key, values));
    }
  },
);

test.each(['{{time}}', '$t(common.today)', '$&'])('inserts the value %s as text', (subject) => {
  const translate = createTranslate(createI18n('en').t);

  expect(translate('errors.overlap', { subject, time: '09:00' })).toContain(subject);
});
