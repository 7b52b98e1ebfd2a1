import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { defineConfig, type Plugin } from 'vite';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Applies only to the build, because the development server needs inline styles and a socket. */
const contentSecurityPolicyPlugin: Plugin = {
  name: 'content-security-policy',
  apply: 'build',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: CONTENT_SECURITY_POLICY } },
  ],
};

/** The Open Font License has to accompany each copy of the fonts. */
const fontLicensePlugin: Plugin = {
  name: 'font-license',
  generateBundle() {
    this.emitFile({ type: 'asset', fileName: 'OFL.txt', source: readFileSync(resolvePath('../assets/fonts/OFL.txt')) });
  },
};

export default defineConfig({
  root: resolvePath('.'),
  // Relative asset URLs work from any directory of any host.
  base: './',
  plugins: [contentSecurityPolicyPlugin, fontLicensePlugin],
  resolve: { alias: { '@': resolvePath('../src') } },
  build: {
    outDir: resolvePath('../build/viewer'),
    emptyOutDir: true,
    // The policy allows no data: URL.
    assetsInlineLimit: 0,
    modulePreload: false,
    license: { fileName: 'licenses.md' },
  },
});
