import { widgetHelp as englishHelp } from '@/i18n/en/widget-help';
import { widgetHelp as koreanHelp } from '@/i18n/ko/widget-help';

import { listAttributeValues, listElements, listMatches, readText, readValues, readXml } from './project';

const manifest = readXml('main/AndroidManifest.xml');
const providers = listElements(manifest, 'receiver')
  .filter((receiver) => listAttributeValues(receiver, 'action').includes('android.appwidget.action.APPWIDGET_UPDATE'))
  .map((receiver) => {
    const [resource] = listAttributeValues(receiver, 'meta-data', 'android:resource');
    const { attributes } = readXml(`main/res/${resource.slice(1)}.xml`).documentElement;
    return {
      className: receiver.getAttribute('android:name').split('.').at(-1),
      label: receiver.getAttribute('android:label'),
      info: Object.fromEntries(Array.from(attributes, ({ localName, value }) => [localName, value])),
    };
  });

test('the updater redraws every provider in the manifest', () => {
  const source = readText('main/java/com/weekglass/widgets/WidgetUpdater.kt');

  expect(listMatches(source, /(\w+Provider)\(\)/g)).toEqual(providers.map(({ className }) => className));
});

test.each([
  ['values', englishHelp],
  ['values-ko', koreanHelp],
])('the picker in %s describes the seven widgets as the help page does', (directoryName, { catalog }) => {
  const strings = readValues(`${directoryName}/strings.xml`, 'string');
  const resolveString = (reference) => strings[reference.replace('@string/', '')];

  expect(
    providers.map(({ label, info }) => ({ name: resolveString(label), description: resolveString(info.description) })),
  ).toEqual(Object.values(catalog));
});

describe.each(providers)('$className', ({ info }) => {
  test('is resizable', () => {
    expect(info.resizeMode).toBe('horizontal|vertical');
  });

  test('can be configured after it is added', () => {
    expect(info.widgetFeatures).toBe('reconfigurable|configuration_optional');
  });

  test('is offered on the lock screen', () => {
    expect(info.widgetCategory).toBe('home_screen|keyguard');
  });

  test('has a size and a preview before and from Android 12', () => {
    const names = ['minWidth', 'minHeight', 'previewImage', 'targetCellWidth', 'targetCellHeight', 'previewLayout'];

    expect(Object.keys(info)).toEqual(expect.arrayContaining(names));
  });

  test('is configured by an activity in the manifest', () => {
    expect(listAttributeValues(manifest, 'activity').map((name) => `com.weekglass${name}`)).toContain(info.configure);
  });
});
