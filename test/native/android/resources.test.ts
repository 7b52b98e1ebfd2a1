import { DARK_COLORS, LIGHT_COLORS } from '@/ui/theme/tokens';

import { listAttributeValues, listElements, listFiles, listMatches, readText, readValues, readXml } from './project';

const APPCOMPAT_RESOURCE_PATTERN = /\/(abc_|Theme\.AppCompat)/;

/** Resources are written as `type/name`. */
function listDefinitions(file) {
  const [, type, name, extension] = file.match(/res\/([a-z]+)[^/]*\/(\w+)\.(\w+)$/);
  if (extension !== 'xml') return [`${type}/${name}`];
  const document = readXml(file);
  if (type === 'values') {
    return listElements(document)
      .filter(({ parentNode }) => parentNode === document.documentElement)
      .map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  }
  const ids = listAttributeValues(document, '*', 'android:id').flatMap((id) => listMatches(id, /^@\+(.+)/g));
  return [`${type}/${name}`, ...ids];
}

function listXmlReferences(file) {
  const document = readXml(file);
  const values = listElements(document).flatMap((element) => [
    element.textContent,
    ...Array.from(element.attributes, ({ value }) => value),
  ]);
  const parents = listAttributeValues(document, 'style', 'parent').filter(Boolean);
  return [...values.flatMap((value) => listMatches(value, /^@(\w+\/.+)$/g)), ...parents.map((name) => `style/${name}`)];
}

function listKotlinReferences(file) {
  return listMatches(readText(file), /(?<!android\.)\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/'));
}

const resourceFiles = listFiles(/res\/.+\.\w+$/);
const references = [
  ...listFiles(/\.xml$/).flatMap(listXmlReferences),
  ...listFiles(/\.kt$/).flatMap(listKotlinReferences),
].filter((reference) => !APPCOMPAT_RESOURCE_PATTERN.test(reference));

test('every referenced resource is defined for all languages, themes and API levels', () => {
  const definitions = resourceFiles.filter((file) => !/-(ko|night|v\d+)\b/.test(file)).flatMap(listDefinitions);

  expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
});

test("every resource except the shrinker's keep file is referenced", () => {
  const definitions = resourceFiles.flatMap(listDefinitions);

  expect(definitions.filter((definition) => !references.includes(definition))).toEqual(['raw/com_weekglass_keep']);
});

test("every string except the app's name has a Korean translation", () => {
  const koreanNames = Object.keys(readValues('values-ko/strings.xml', 'string'));

  expect(['app_name', ...koreanNames]).toEqual(Object.keys(readValues('values/strings.xml', 'string')));
});

test.each(['night', 'ko', 'ko-night'])('every preview image has a %s variant', (qualifier) => {
  const expectedFiles = listFiles(/drawable-nodpi\//).map((file) => file.replace('nodpi', `${qualifier}-nodpi`));

  expect(resourceFiles).toEqual(expect.arrayContaining(expectedFiles));
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])("the colours in %s are the app's", (directoryName, colors) => {
  expect(readValues(`${directoryName}/colors.xml`, 'color')).toMatchObject({
    background: colors.background,
    sheet: colors.sheet,
    line: colors.line,
    text: colors.text,
    text_secondary: colors.textSecondary,
    accent: colors.accent,
    on_accent: colors.onAccent,
    accent_surface: colors.accentSurface,
  });
});
