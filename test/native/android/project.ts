import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../android/app/src');

/** Every path in this module is relative to `SOURCE_DIRECTORY`. */
export function listFiles(pattern) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((file) => pattern.test(file));
}

export function readText(file) {
  return readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
}

export function readXml(file) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(file), 'text/xml');
}

export function listElements(parent, tagName = '*') {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributeValues(parent, tagName, attributeName = 'android:name') {
  return listElements(parent, tagName).flatMap((element) => element.getAttribute(attributeName) ?? []);
}

/** Returns the text of each `tagName` element in a values file, by its name. */
export function readValues(file, tagName) {
  const elements = listElements(readXml(`main/res/${file}`), tagName);
  return Object.fromEntries(elements.map((element) => [element.getAttribute('name'), element.textContent]));
}

/** Returns the first capture group of each match. */
export function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
