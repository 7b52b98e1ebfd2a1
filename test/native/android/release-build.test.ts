import { readdirSync } from 'node:fs';

import { version } from '../../../package.json';
import { listMatches, readText } from './project';

const buildScript = readText('../build.gradle');

test('versionName is the version in package.json', () => {
  expect(listMatches(buildScript, /versionName "(.+)"/g)).toEqual([version]);
});

test('R8 starts from the default rules that allow optimisation', () => {
  expect(listMatches(buildScript, /getDefaultProguardFile\("(.+?)"\)/g)).toEqual(['proguard-android-optimize.txt']);
});

test('R8 keeps the package that Gson decodes by reflection', () => {
  const source = readText('main/java/com/weekglass/widgets/snapshot/WidgetSnapshot.kt');
  const [packageName] = listMatches(source, /^package (\S+)/gm);

  expect(readText('../proguard-rules.pro')).toContain(`-keep class ${packageName}.** { *; }`);
});

test('no font is compressed', () => {
  const fontFiles = readdirSync('assets/fonts').filter((name) => !name.endsWith('.txt'));
  const extensions = new Set(fontFiles.map((name) => name.split('.').at(-1)));

  expect(listMatches(buildScript, /noCompress\.add\("(\w+)"\)/g)).toEqual([...extensions]);
});
