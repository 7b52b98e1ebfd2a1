const path = require('node:path');

const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies each helper that is newer than 7.0 into every module that needs it.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    // The compiler must be first, because it analyses the original source. Libraries are left as they were published.
    ['react-compiler', { sources: [path.join(__dirname, 'src')] }],
    ['module-resolver', { alias: { '@': './src' } }],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro does not tree-shake, so this rewrites Paper's index imports to per-component imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
