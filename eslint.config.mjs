import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const parentImports = { group: ['../*'], message: 'Use the @/ alias, so that the layer rules apply.' };
const nativeAdapters = {
  group: ['@/platform/native/*', './native/*'],
  message: 'Only index.js imports platform/native.',
};
const packageIndexes = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake: import the single module.',
};
const userInterfaceLibraries = {
  group: ['react', 'react-*', '@react-*', 'zustand'],
  message: 'This directory is plain TypeScript.',
};

/** Restricts the `@/` imports of `files` to `allowedLayers`. */
function restrictLayer(files, allowedLayers, ...extraPatterns) {
  const otherLayers = {
    regex: `^@/(?!(${allowedLayers.join('|')})(/|$))`,
    message: `${files} may import only ${allowedLayers.join(', ')}.`,
  };
  const patterns = [parentImports, nativeAdapters, packageIndexes, otherLayers, ...extraPatterns];
  return { files: [files], rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const baseLayers = ['i18n', 'platform', 'domain', 'config'];
const sharedLayers = ['navigation', 'ui', 'store', ...baseLayers];

export default defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs['recommended-latest'],
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,viewer,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Jest's module factories are hoisted above imports, so they have to call `require`.
  { files: ['test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictLayer('src/app/**', ['features', ...sharedLayers]),
  restrictLayer('src/features/**', sharedLayers),
  restrictLayer('src/navigation/**', baseLayers),
  restrictLayer('src/ui/**', ['ui', ...baseLayers]),
  restrictLayer('src/store/**', baseLayers),
  restrictLayer('src/platform/**', baseLayers),
  restrictLayer('src/i18n/**', ['i18n', 'domain'], userInterfaceLibraries),
  restrictLayer('src/domain/**', ['domain'], userInterfaceLibraries),
  restrictLayer('viewer/**', ['domain', 'i18n', 'config', 'ui/theme/tokens'], userInterfaceLibraries),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take `now` as a parameter.' },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take `now` as a parameter.',
        },
      ],
    },
  },
  {
    files: ['dev/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [nativeAdapters] }] },
  },
]);
