// Builds the release bundle of each platform, and checks its modules, its launch and its Hermes bytecode size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { simulateLaunch } from './simulate-launch.mjs';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMES_COMPILERS = { 'darwin-arm64': 'osx-bin', 'darwin-x64': 'osx-bin', 'linux-x64': 'linux64-bin' };

const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';
const HOME_GRID_PATH = 'src/ui/week-grid/WeekGrid.tsx';
/** Camera, calendar, spreadsheet and image code, which must not be evaluated at launch. */
const DEFERRED_PATTERNS = [
  /^node_modules\/(react-native-(vision-camera|nitro|qrcode|image|view-shot)|@react-native-camera-roll)/,
  /^node_modules\/(ical\.js|papaparse|saxen|fflate|qrcode|pako)\//,
  /^src\/domain\/(import\/(calendar|dated|spreadsheet)|formats\/calendar-export|wallpaper\/scene)/,
  /^src\/features\/(calendar-export|file-import|share|wallpaper)\//,
];

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--assets-dest',
    `${OUTPUT_DIRECTORY}/${platform}-assets`,
  ];
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...options, '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    { stdio: 'inherit' },
  );
  return bundlePath;
}

function listSourcePaths(bundlePath) {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((path) => relative('.', path));
}

async function checkLaunch(bundlePath, sourcePaths) {
  const { importers, errors } = await simulateLaunch(bundlePath, sourcePaths);
  for (const [path, importerPath] of importers) {
    if (DEFERRED_PATTERNS.some((pattern) => pattern.test(path)))
      throw new Error(`${path} must not be evaluated at launch, but ${importerPath ?? 'a render'} requires it`);
  }
  if (errors.length > 0) throw new Error(`${bundlePath} must launch without an error`, { cause: errors[0] });
  if (!importers.has(HOME_GRID_PATH)) throw new Error(`${bundlePath} must render ${HOME_GRID_PATH} at launch`);
  console.log(`${bundlePath}: the launch evaluates ${importers.size} of ${sourcePaths.length} source files`);
}

function checkBytecodeSize(bundlePath, compilerDirectory) {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of a release build. The source map moves debug information out of the bytecode.
  execFileSync(`node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES)
    throw new RangeError(`${bytecodePath} must not exceed ${MAX_BYTECODE_BYTES} bytes, received ${size}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const host = `${process.platform}-${process.arch}`;
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  const sourcePaths = listSourcePaths(bundlePath);
  if (platform === 'ios' && sourcePaths.some((path) => path.includes(ANDROID_ONLY_PACKAGE)))
    throw new Error(`${bundlePath} must not contain ${ANDROID_ONLY_PACKAGE}, which iOS does not link`);
  await checkLaunch(bundlePath, sourcePaths);
  if (host in HERMES_COMPILERS) checkBytecodeSize(bundlePath, HERMES_COMPILERS[host]);
  else console.log(`${bundlePath}: size not checked, because hermes-compiler has no binary for ${host}`);
}
