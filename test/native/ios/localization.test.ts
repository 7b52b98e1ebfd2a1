import { APP_NAME, EXTENSION_NAME, listFiles, readJson, readPlist } from './files';
import { findNodes, parseSwift } from './swift-parser';

const appInfo = readPlist(`${APP_NAME}/Info.plist`);
const permissionStrings = readJson(`${APP_NAME}/InfoPlist.xcstrings`).strings;
const widgetStrings = readJson(`${EXTENSION_NAME}/Localizable.xcstrings`).strings;

test.each([
  [APP_NAME, permissionStrings],
  [EXTENSION_NAME, widgetStrings],
])('every string of %s exists in each language of CFBundleLocalizations', (targetName, strings) => {
  const languages = readPlist(`${targetName}/Info.plist`).CFBundleLocalizations;
  const incompleteKeys = Object.keys(strings).filter((key) =>
    languages.some((language) => !strings[key].localizations[language]?.stringUnit.value),
  );

  expect(languages).toEqual(['en', 'ko']);
  expect(incompleteKeys).toEqual([]);
});

test('the string catalog has the permission texts of Info.plist', () => {
  const plistTexts = Object.entries(appInfo).filter(([key]) => key.endsWith('UsageDescription'));
  const catalogTexts = Object.entries(permissionStrings).map(([key, { localizations }]) => [key, localizations.en.stringUnit.value]);

  expect(Object.fromEntries(catalogTexts)).toEqual(Object.fromEntries(plistTexts));
});

test('the string catalog has exactly the user texts in the sources of the extension', () => {
  // Apart from a widget's `kind`, only a user text starts with a capital letter.
  const userTexts = listFiles([EXTENSION_NAME], /\.swift$/)
    .flatMap((file) => findNodes(parseSwift(file), 'line_string_literal'))
    .filter((literal) => /^"[A-Z]/.test(literal.text()) && !literal.parent().text().startsWith('kind:'))
    .map((literal) => JSON.parse(literal.text()));

  expect(new Set(Object.keys(widgetStrings))).toEqual(new Set(userTexts));
});
