// Writes the notices of the Privacy and licences screen. Run it after changing `dependencies` in package.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { decodeHTML } from 'entities';

const OUTPUT_PATH = 'src/features/settings/licenses.generated.json';
const FONT_LICENSE_PATH = 'assets/fonts/OFL.txt';

/** The bundle holds the terms of each licence once: the match of `pattern` in the file at `path`. */
const TERMS_SOURCES = {
  'Apache-2.0': {
    // notifee's own file has only the notice.
    path: 'node_modules/@playwright/test/LICENSE',
    pattern: /Apache License.*END OF TERMS AND CONDITIONS/s,
  },
  'BSD-2-Clause': { path: 'node_modules/entities/LICENSE', pattern: /Redistribution and use.*/s },
  ISC: { path: 'node_modules/intl-pluralrules/LICENSE', pattern: /Permission to use.*/s },
  MIT: { path: 'node_modules/react/LICENSE', pattern: /Permission is hereby granted.*/s },
  // The licence's own notice (Exhibit A), which gives the address of the terms.
  'MPL-2.0': { path: 'node_modules/ical.js/LICENSE', pattern: /This Source Code Form is subject.*?MPL\/2\.0\/\./s },
  'OFL-1.1': { path: FONT_LICENSE_PATH, pattern: /SIL OPEN FONT LICENSE.*/s },
};

/** Removes rules and hard line breaks, so that the text wraps at the width of the screen. */
function unwrapParagraphs(text) {
  const paragraphs = text
    .replace(/^-+$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function extractCopyright(text) {
  const lines = decodeHTML(text).match(/(?<=^_?)Copyright (\(c\)|©|\d)[^_\r\n]*/gim) ?? [];
  return [...new Set(lines.map((line) => line.replace(/[\s,]+$/, '')))].join('\n');
}

function readNotice(name) {
  const directory = `node_modules/${name}`;
  const { license, author, repository } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const copyright = fileName && extractCopyright(readFileSync(`${directory}/${fileName}`, 'utf8'));
  return {
    name,
    // Zlib requires its notice only in source distributions.
    licenseIds: license
      .replace(/[()]/g, '')
      .split(' AND ')
      .filter((id) => id !== 'Zlib'),
    copyright: copyright || `Copyright ${(author.name ?? author).replace(/ [<(].*/, '')}`,
    source: `github.com/${(repository.url ?? repository).replace(/^.*github(\.com)?[/:]|\.git$/g, '')}`,
  };
}

function readTerms(licenseId) {
  const source = TERMS_SOURCES[licenseId];
  if (!source) throw new RangeError(`licenseId must be a key of TERMS_SOURCES, received ${licenseId}`);
  return unwrapParagraphs(readFileSync(source.path, 'utf8').match(source.pattern)[0]);
}

const fontNotice = {
  name: 'Pretendard',
  licenseIds: ['OFL-1.1'],
  copyright: unwrapParagraphs(readFileSync(FONT_LICENSE_PATH, 'utf8')).split('\n')[0],
  source: 'github.com/orioncactus/pretendard',
};
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const notices = [fontNotice, ...Object.keys(dependencies).map(readNotice)];
const terms = Object.fromEntries(notices.flatMap(({ licenseIds }) => licenseIds).map((id) => [id, readTerms(id)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ notices, terms })}\n`);
