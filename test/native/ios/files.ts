import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../../ios');
export const APP_NAME = 'Weekglass';
export const EXTENSION_NAME = 'WeekglassWidgets';

/** Every path in this module is relative to `IOS_DIRECTORY`. */
export function listFiles(directories, pattern) {
  return directories
    .flatMap((directory) =>
      readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => pattern.test(file))
    .sort();
}

export function readText(file) {
  return readFileSync(path.join(IOS_DIRECTORY, file), 'utf8');
}

export function readJson(file) {
  return JSON.parse(readText(file));
}

export function readPlist(file) {
  return plist.parse(readText(file));
}
