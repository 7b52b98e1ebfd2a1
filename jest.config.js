// A zone with clock changes, so that date arithmetic is tested against them. Workers inherit it.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@gorhom',
  'saxen',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // The first render in a file also transforms React Native, which takes seconds on an empty cache.
  testTimeout: 120_000,
  // A worker's heap grows with each file, and one of over a gigabyte can miss the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '500MB',
};
