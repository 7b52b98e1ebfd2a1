// Runs a release bundle in Node, with stubs for its native modules, and records which modules Metro evaluates.
import { readFileSync } from 'node:fs';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { createNativeGlobals } from './native-stubs.mjs';

/** A new context already lacks `TextDecoder`, `structuredClone` and `crypto`. */
const APIS_MISSING_FROM_HERMES = [
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Intl.PluralRules',
  'Intl.Segmenter',
  'Intl.RelativeTimeFormat',
  'Intl.ListFormat',
];

/** Returns the app's errors, and a map from the path of each evaluated module to that of its importer. */
export async function simulateLaunch(bundlePath, sourcePaths) {
  // The sources before the entry point are scripts, and those from it are modules in the order of their definitions.
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf('index.js'));
  const importers = new Map();
  const importStack = [];
  let defineModule;

  function defineRecordedModule(runFactory, ...definition) {
    const modulePath = modulePaths.shift();
    defineModule(
      (...factoryArguments) => {
        importers.set(modulePath, importStack.at(-1));
        importStack.push(modulePath);
        runFactory(...factoryArguments);
        importStack.pop();
      },
      ...definition,
    );
  }

  const errors = [];
  const globals = createNativeGlobals((error) => errors.push(error));
  // Metro's runtime assigns `__d`, and each module then calls it.
  Object.defineProperty(globals, '__d', {
    get: () => defineRecordedModule,
    set(define) {
      defineModule = define;
    },
  });
  const context = createContext(globals, { codeGeneration: { strings: false } });
  for (const name of APIS_MISSING_FROM_HERMES) runInContext(`delete ${name}`, context);
  runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath });
  if (errors.length === 0) context.RN$AppRegistry.runApplication('Weekglass', { rootTag: 1, fabric: true });
  await waitForMicrotasks();
  return { importers, errors };
}
