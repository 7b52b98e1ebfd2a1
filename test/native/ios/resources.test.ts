import path from 'node:path';

import { APP_IMPORT_URL } from '@/config';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/theme/tokens';

import { APP_NAME, EXTENSION_NAME, listFiles, readJson, readPlist } from './files';

const appInfo = readPlist(`${APP_NAME}/Info.plist`);

test('UIAppFonts lists every font in assets/fonts', () => {
  expect(appInfo.UIAppFonts).toEqual(listFiles(['../assets/fonts'], /\.otf$/).map((file) => path.basename(file)));
});

test('the app registers the URL scheme of its links', () => {
  const [scheme] = APP_IMPORT_URL.split(':');

  expect(appInfo.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toEqual([scheme]);
});

test('the extension declares the WidgetKit extension point', () => {
  const { NSExtension } = readPlist(`${EXTENSION_NAME}/Info.plist`);

  expect(NSExtension).toEqual({ NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
});

test.each([APP_NAME, EXTENSION_NAME])('the privacy manifest of %s declares no data collection', (targetName) => {
  const manifest = readPlist(`${targetName}/PrivacyInfo.xcprivacy`);

  expect(manifest).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
});

test('the launch screen has the background colours of the theme', () => {
  const { colors } = readJson(`${APP_NAME}/Images.xcassets/LaunchBackground.colorset/Contents.json`);
  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
});
