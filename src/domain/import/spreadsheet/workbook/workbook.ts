import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decodeXML } from 'entities/decode';

import { memoize } from '@/domain/common/memoize';
import type { Result } from '@/domain/common/result';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import type { Table } from '@/domain/import/spreadsheet/table/table';

import { parseSharedStrings, parseWorksheet, type WorkbookContext } from './cell-values';
import { inflateParts } from './inflate-parts';
import { parseNumberFormats } from './number-formats';
import { walkXml } from './walk-xml';
import { convertWorksheet } from './worksheet-table';

/** A sheet is parsed only when `readTable` is called. */
export type Worksheet = { name: string; readTable: () => Result<Table, SpreadsheetError> };

const VALUE_ELEMENT_PATTERN = /<(?:\w+:)?[vt][ >]/;
/** Serial 0 in each date system. The first compensates for the 29 February that Excel assumes in 1900. */
const EPOCH_DATES = { 1900: '1899-12-30', 1904: '1904-01-01' };

/** fflate, saxen and the decoder throw on corrupt data. */
function catchDamage<Value>(readValue: () => Result<Value, SpreadsheetError>): Result<Value, SpreadsheetError> {
  try {
    return readValue();
  } catch {
    return { ok: false, error: { code: 'damaged' } };
  }
}

function decodeChunks(chunks: readonly Uint8Array[]): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
}

/** Returns the attributes of each element named `elementName`. */
function listElements(xml: string, elementName: string): Record<string, string>[] {
  const elements: Record<string, string>[] = [];
  walkXml(xml, { onOpen: (name, getAttributes) => name === elementName && elements.push(getAttributes()) });
  return elements;
}

/** `readPart` takes the target of a relationship, and returns an empty element for a missing part. */
function listWorksheets(readPart: (target?: string) => string): Worksheet[] {
  const workbookXml = readPart('workbook.xml');
  const relationships = listElements(readPart('_rels/workbook.xml.rels'), 'Relationship');
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  const readPartOfType = (type: string): string =>
    readPart(relationships.find(({ Type }) => Type?.endsWith(type))?.Target);
  const is1904System = listElements(workbookXml, 'workbookPr').some(
    ({ date1904 }) => date1904 === '1' || date1904 === 'true',
  );
  const context: WorkbookContext = {
    sharedStrings: parseSharedStrings(readPartOfType('/sharedStrings')),
    numberFormats: parseNumberFormats(readPartOfType('/styles')),
    epochDate: EPOCH_DATES[is1904System ? 1904 : 1900],
  };
  const hasValues = memoize((target?: string) => VALUE_ELEMENT_PATTERN.test(readPart(target)));

  return listElements(workbookXml, 'sheet').flatMap(({ name = '', state = 'visible', ...attributes }) => {
    const target = targetsById.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]);
    if (state !== 'visible' || !hasValues(target)) return [];
    return {
      name: decodeXML(name),
      readTable: () => catchDamage(() => convertWorksheet(parseWorksheet(readPart(target), context))),
    };
  });
}

/** Returns at least one sheet of an .xlsx file. Hidden and empty sheets are left out. */
export function openWorkbook(bytes: Uint8Array): Result<Worksheet[], SpreadsheetError> {
  return catchDamage(() => {
    const chunksByPath = inflateParts(bytes);
    if (!chunksByPath) return { ok: false, error: { code: 'inflatedTooLarge' } };
    if (!chunksByPath.has('xl/workbook.xml')) return { ok: false, error: { code: 'damaged' } };
    const textsByPath = new Map([...chunksByPath].map(([path, chunks]) => [path, decodeChunks(chunks)]));
    const worksheets = listWorksheets(
      (target = '') => textsByPath.get(target.toLowerCase().replace(/^(?:\/xl\/)?/, 'xl/')) || '<missing/>',
    );
    return worksheets.length > 0 ? { ok: true, value: worksheets } : { ok: false, error: { code: 'empty' } };
  });
}
