import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { DOMParser } from '@xmldom/xmldom';

import { APP_NAME, EXTENSION_NAME, IOS_DIRECTORY, listFiles, readJson, readPlist, readText } from './files';

const project = XcodeProject.open(path.join(IOS_DIRECTORY, 'Weekglass.xcodeproj/project.pbxproj')).rootObject;
const app = project.props.targets.find(({ props }) => props.name === APP_NAME);
const extension = project.props.targets.find(({ props }) => props.name === EXTENSION_NAME);

/** Returns the value of `key` in the Debug and Release configurations of `owner`. */
function getSettings(owner, key) {
  return owner.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings[key]);
}

function listPhaseFiles(phase) {
  return phase.props.files.map(({ props }) => path.relative(IOS_DIRECTORY, props.fileRef.getRealPath())).sort();
}

describe.each([
  { name: APP_NAME, target: app, resourceDirectories: [APP_NAME, '../assets/fonts'] },
  { name: EXTENSION_NAME, target: extension, resourceDirectories: [EXTENSION_NAME] },
])('target $name', ({ name, target, resourceDirectories }) => {
  test('compiles exactly the sources on disk', () => {
    expect(listPhaseFiles(target.getSourcesBuildPhase())).toEqual(listFiles([name, 'Shared'], /\.(swift|mm)$/));
  });

  test('copies exactly the resources on disk', () => {
    const expectedFiles = listFiles(resourceDirectories, /\.(otf|storyboard|xcassets|xcprivacy|xcstrings)$/);

    expect(listPhaseFiles(target.getResourcesBuildPhase())).toEqual(expectedFiles);
  });

  test('is entitled to the app group of the project', () => {
    const expected = { 'com.apple.security.application-groups': ['$(APP_GROUP_IDENTIFIER)'] };

    expect(getSettings(target, 'CODE_SIGN_ENTITLEMENTS').map(readPlist)).toMatchObject([expected, expected]);
  });

  test('takes the app group and the versions in Info.plist from build settings', () => {
    const expected = {
      AppGroupIdentifier: '$(APP_GROUP_IDENTIFIER)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    };

    expect(getSettings(target, 'INFOPLIST_FILE').map(readPlist)).toMatchObject([expected, expected]);
  });

  test.each(['APP_GROUP_IDENTIFIER', 'MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'])('inherits %s', (key) => {
    expect(getSettings(project, key)).not.toContain(undefined);
    expect(getSettings(target, key)).toEqual([undefined, undefined]);
  });
});

test('MARKETING_VERSION equals the version in package.json', () => {
  const { version } = readJson('../package.json');

  expect(getSettings(project, 'MARKETING_VERSION')).toEqual([version, version]);
});

test('the bundle identifier of the extension extends that of the app', () => {
  const expected = getSettings(app, 'PRODUCT_BUNDLE_IDENTIFIER').map((identifier) => `${identifier}.widgets`);

  expect(getSettings(extension, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(expected);
});

test('the app depends on the extension', () => {
  expect(app.props.dependencies.map(({ props }) => props.target.uuid)).toEqual([extension.uuid]);
});

test('the app embeds the extension directly after its resources, which avoids a cycle with the script phases', () => {
  const phases = app.props.buildPhases;
  const embedPhase = phases[phases.indexOf(app.getResourcesBuildPhase()) + 1];

  expect(embedPhase.props.files.map(({ props }) => props.fileRef.uuid)).toEqual([extension.props.productReference.uuid]);
});

test('the scheme refers only to the app target', () => {
  const xml = readText('Weekglass.xcodeproj/xcshareddata/xcschemes/Weekglass.xcscheme');
  const references = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName('BuildableReference');
  const targetIds = Array.from(references, (reference) => reference.getAttribute('BlueprintIdentifier'));

  expect(new Set(targetIds)).toEqual(new Set([app.uuid]));
});
