import * as z from 'zod';

import { parseJson } from '@/domain/formats/parse-json';

/** Nested objects, such as periods, have no `id`. */
const recordSchema = z.looseObject({ id: z.string() });

/** Returns the text from `startIndex` to its matching closing brace, or an empty string when there is none. */
function sliceObject(text: string, startIndex: number): string {
  const stringOrBracePattern = /"(?:[^"\\]|\\.)*"|[{}]/g;
  stringOrBracePattern.lastIndex = startIndex;
  let depth = 0;
  for (let token = stringOrBracePattern.exec(text); token; token = stringOrBracePattern.exec(text)) {
    if (token[0] === '{') depth++;
    if (token[0] === '}') depth--;
    if (depth === 0) return text.slice(startIndex, token.index + 1);
  }
  return '';
}

/** Returns the elements of a JSON array. When `text` is cut off or corrupted, returns each record that is still whole. */
export function readRecords(text: string): { records: unknown[]; isIntact: boolean } {
  const elements = parseJson(text, z.array(z.unknown()));
  if (elements) return { records: elements, isIntact: true };

  // A quote inside a JSON string is escaped, so this pattern never matches the user's text.
  const startIndexes = [...text.matchAll(/\{"\w/g)].map((match) => match.index);
  const records = startIndexes.flatMap((index) => parseJson(sliceObject(text, index), recordSchema) ?? []);
  return { records, isIntact: false };
}
