// Builds the release bundle of each platform, compiles it to Hermes bytecode and enforces the size budget.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5_500_000;
const HERMES_COMPILERS = { 'darwin-arm64': 'osx-bin', 'darwin-x64': 'osx-bin', 'linux-x64': 'linux64-bin' };

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...options, '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    { stdio: 'inherit' },
  );
  return bundlePath;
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
  if (host in HERMES_COMPILERS) checkBytecodeSize(bundlePath, HERMES_COMPILERS[host]);
  else console.log(`${bundlePath}: size not checked, because hermes-compiler has no binary for ${host}`);
}
