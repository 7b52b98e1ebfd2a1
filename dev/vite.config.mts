import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.ts', '.tsx', '.json'];
const HOOK_PATTERN = /\bfunction use[A-Z]/;
const WORKLET_MODULE_PATTERN = /node_modules\/(@gorhom|react-native-(reanimated|gesture-handler|worklets))\/.*\.js$/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated finds the dependencies of an animated style through this Babel plugin, in a browser too. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code: string, id: string) {
    const hasWorklets = id.includes('node_modules')
      ? WORKLET_MODULE_PATTERN.test(id)
      : code.includes('react-native-reanimated');
    if (!hasWorklets) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      compact: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: null };
  },
};

/** Memoizes components and hooks, as babel.config.js does for the phone. */
const reactCompilerPlugin: Plugin = {
  name: 'react-compiler',
  enforce: 'pre',
  async transform(code, id) {
    const isReactModule = id.endsWith('.tsx') || HOOK_PATTERN.test(code);
    if (!id.startsWith(resolvePath('../src/')) || !isReactModule) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.tsx') ? ['jsx', 'typescript'] : ['typescript'] },
      plugins: ['react-compiler'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

/** The project is the server's root, so that the viewer is at /viewer/. This serves the preview at /. */
const previewPagePlugin: Plugin = {
  name: 'preview-page',
  configureServer(server) {
    server.middlewares.use((request, _response, next) => {
      request.url = request.url?.replace(/^\/(\?|$)/, '/dev/index.html$1');
      next();
    });
  },
};

export default defineConfig({
  root: resolvePath('..'),
  appType: 'mpa',
  plugins: [reactCompilerPlugin, workletsPlugin, previewPagePlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: resolvePath('../src') },
    ],
  },
  optimizeDeps: {
    entries: ['dev/index.html', 'viewer/index.html'],
    // The compiler adds this import after the scan, and a late discovery would reload the page.
    include: ['react/compiler-runtime'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' }, plugins: [workletsPlugin] },
  },
  server: { watch: { ignored: ['**/android/**', '**/ios/**', '**/build/**', '**/test-results/**'] } },
});
