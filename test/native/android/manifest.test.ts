import { LANGUAGES } from '@/i18n/create-i18n';

import { listAttributeValues, listElements, listMatches, readText, readXml } from './project';

const manifest = readXml('main/AndroidManifest.xml');
const [application] = listElements(manifest, 'application');

function findComponent(name) {
  return listElements(manifest).find((element) => element.getAttribute('android:name') === name);
}

function listRemovedPermissions(document) {
  return listElements(document, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map((element) => element.getAttribute('android:name'));
}

test.each(['application', 'activity', 'receiver'].flatMap((tagName) => listAttributeValues(manifest, tagName)))(
  'the component %s is a Kotlin class',
  (name) => {
    const source = readText(`main/java/com/weekglass${name.replaceAll('.', '/')}.kt`);
    const [packageName] = listMatches(source, /^package (\S+)/gm);
    const [className] = listMatches(source, /^class (\w+)/gm);

    expect(`${packageName}.${className}`).toBe(`com.weekglass${name}`);
  },
);

test('only the two activities are exported', () => {
  expect(listAttributeValues(manifest, 'activity', 'android:exported')).toEqual(['true', 'true']);
  expect(listAttributeValues(manifest, 'receiver', 'android:exported')).toEqual(Array(8).fill('false'));
});

test('the main activity opens weekglass links', () => {
  expect(listAttributeValues(findComponent('.MainActivity'), 'data', 'android:scheme')).toEqual(['weekglass']);
});

test('the widgets update after each system event that clears the alarm or changes their content', () => {
  expect(listAttributeValues(findComponent('.widgets.WidgetUpdateReceiver'), 'action')).toEqual([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.LOCALE_CHANGED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ]);
});

test('a release build has no network permission', () => {
  expect(listRemovedPermissions(readXml('release/AndroidManifest.xml'))).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test('cloud backup is off', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test("the system's language setting offers the app's languages", () => {
  expect(listAttributeValues(readXml('main/res/xml/locale_config.xml'), 'locale')).toEqual(LANGUAGES);
});
