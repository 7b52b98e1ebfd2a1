import { decodeHTMLStrict } from 'entities/decode';
import ICAL from 'ical.js';

/** The lines from a `BEGIN:<name>` to the next component boundary. `endIndex` is their end in the file. */
type ComponentText = { name: string; text: string; endIndex: number };

/** A property in jCal (RFC 7265) form. */
export type Property = [
  name: string,
  parameters: { tzid?: string; range?: string },
  valueType: string,
  ...values: unknown[],
];

const BOUNDARY_PATTERN = /^\uFEFF?(?:BEGIN:(VCALENDAR|VEVENT|VTIMEZONE)|END:(?:VCALENDAR|VEVENT|VTIMEZONE))/gim;

/** Splits `text` lazily, so that each component is parsed, and can fail, on its own. */
export function* splitComponents(text: string): Generator<ComponentText> {
  let name = '';
  let startIndex = 0;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    if (name) yield { name, text: text.slice(startIndex, match.index), endIndex: match.index };
    name = match[1]?.toUpperCase() ?? '';
    startIndex = match.index + match[0].length;
  }
}

/** Accepts CR, LF and CRLF, and the doubled line ends that a text-mode write on Windows produces. */
export function unfoldLines(text: string): string {
  return text.replace(/[\r\n]{1,4}[ \t]/g, '');
}

/** Returns a pattern for `parseProperties` that matches the lines of the properties in `names`. */
export function createLinePattern(names: readonly string[]): RegExp {
  return new RegExp(`^(?:${names.join('|')})[;:].*`, 'gim');
}

/** ical.js rejects lower case, spaces, longer weekday names and a trailing comma, as in `BYDAY=Mon, Wed,`. */
function normalizeRule(rule: string): string {
  return rule
    .toUpperCase()
    .replace(/ |,(?=;|$)/g, '')
    .replace(/(?:BYDAY|WKST)=[^;]*/g, (part) => part.replace(/(MO|TU|WE|TH|FR|SA|SU)[A-Z]+/g, '$1'));
}

const VALUE_TYPES = ICAL.design.icalendar.value;
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: {
    ...VALUE_TYPES,
    // Dates and times stay as written: ical.js converts them by position, which drops a `Z` after milliseconds.
    date: {},
    'date-time': {},
    period: {},
    recur: { fromICAL: (rule: string) => VALUE_TYPES.recur.fromICAL(normalizeRule(rule)) },
    unknown: VALUE_TYPES.text,
  },
};

/** Parses the lines that match `linePattern`, and ignores any fault in the other lines. Throws on an invalid line. */
export function parseProperties(componentText: string, linePattern: RegExp): Property[] {
  // An alarm has its own SUMMARY, DESCRIPTION and DURATION.
  const text = unfoldLines(componentText).replace(/^BEGIN:VALARM[^]*?(?:^END:VALARM|(?![^]))/gim, '');
  return (text.match(linePattern) ?? []).map((line) => ICAL.parse.property(line.trimEnd(), DESIGN_SET));
}

/** Returns the text of the first property that has one of `names`, or an empty string. */
export function findPropertyText(componentText: string, names: readonly string[]): string {
  try {
    return decodeHTMLStrict(String(parseProperties(componentText, createLinePattern(names))[0]?.[3] ?? '')).trim();
  } catch {
    return '';
  }
}
