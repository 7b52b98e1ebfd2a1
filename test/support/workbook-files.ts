import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="[$-409]d\\ mmm"/><numFmt numFmtId="165" formatCode="0&quot;th&quot;"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs>${[0, 20, 164, 165, 2].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

function buildRelationships(targets) {
  const elements = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

/** A number below 1 has a time format, and any other a date format. An object is `{ attributes, content }`. */
function buildCell(reference, value) {
  if (typeof value === 'object') return `<c ${value.attributes}><v>${value.content}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${reference}" s="${value < 1 ? 1 : 2}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildWorksheet({ rows = [], merges = [], distantCells = {} }) {
  const rowElements = [
    ...rows.map((values, rowIndex) =>
      values.map((value, index) => buildCell(`${'ABCDEFGH'[index]}${rowIndex + 1}`, value)).join(''),
    ),
    ...Object.entries(distantCells).map(([reference, value]) => buildCell(reference, value)),
  ].map((cells) => `<row>${cells}</row>`);
  const mergeElements = merges.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData><mergeCells>${mergeElements.join('')}</mergeCells></worksheet>`;
}

export function buildArchive(textsByPath) {
  return zipSync(
    Object.fromEntries(Object.entries(textsByPath).map(([path, text]) => [path, Uint8Array.from(strToU8(text))])),
  );
}

/** Returns the bytes of an .xlsx file. A sheet is `{ name, state, rows, merges, distantCells, sharedStrings }`. */
export function buildWorkbook(...sheets) {
  const sheetElements = sheets.map(
    ({ name, state = 'visible' }, index) =>
      `<sheet name="${name ?? `Sheet${index + 1}`}" sheetId="${index + 1}" state="${state}" r:id="rId${index}"/>`,
  );
  return buildArchive({
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': buildRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ...sheets.map((_, index) => ['worksheet', `worksheets/${index}.xml`]),
      ['styles', 'styles.xml'],
      ['sharedStrings', '/xl/sharedStrings.xml'],
    ]),
    'xl/styles.xml': STYLES,
    'xl/sharedStrings.xml': `<sst>${sheets.map(({ sharedStrings }) => sharedStrings).join('')}</sst>`,
    ...Object.fromEntries(sheets.map((sheet, index) => [`xl/worksheets/${index}.xml`, buildWorksheet(sheet)])),
  });
}
