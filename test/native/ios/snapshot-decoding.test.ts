import { buildCaseSnapshots } from '@test/fixtures/widget-snapshots';
import { buildData, buildLocalizer, buildSession, NOW } from '@test/support/builders';
import { z } from 'zod';

import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';
import { WIDGET_SCHEMA_VERSION } from '@/domain/widgets/snapshot-format';

import { EXTENSION_NAME } from './files';
import { findNodes, parseSwift } from './swift-parser';

const source = parseSwift(`${EXTENSION_NAME}/Snapshot/WidgetSnapshot.swift`);
const PRIMITIVE_SCHEMAS = { String: z.string(), Int: z.int(), Double: z.number(), Bool: z.boolean() };

/** Returns a schema that accepts the JSON that the Swift type `typeName` decodes, with every field present. */
function buildSchema(typeName) {
  if (typeName.endsWith('?')) return buildSchema(typeName.slice(0, -1)).nullable();
  if (typeName.startsWith('[')) return z.array(buildSchema(typeName.slice(1, -1)));
  if (typeName in PRIMITIVE_SCHEMAS) return PRIMITIVE_SCHEMAS[typeName];

  const declaration = findNodes(source, 'class_declaration').find((node) => node.field('name').text() === typeName);
  const caseNames = findNodes(declaration, 'enum_entry').map((node) => node.field('name').text());
  if (caseNames.length > 0) return z.enum(caseNames);

  const fields = findNodes(declaration, 'type_annotation').map((annotation) => [
    annotation.prev().text(),
    buildSchema(annotation.child(1).text()),
  ]);
  return z.object(Object.fromEntries(fields));
}

function findDecodingError(snapshot) {
  const linesSchema = z.tuple([buildSchema('WidgetIndex')], buildSchema('WidgetTimetable'));
  const lines = JSON.parse(JSON.stringify([snapshot, ...snapshot.timetables]));
  return linesSchema.safeParse(lines).error?.issues[0];
}

test.each(['family', 'edge', 'term', 'korean'])('the Decodable types match the %s snapshot', async (name) => {
  const snapshots = await buildCaseSnapshots();

  expect(findDecodingError(snapshots[name])).toBeUndefined();
});

test('the Decodable types accept the fractional angles of a class at odd minutes', async () => {
  const data = buildData({ sessions: [buildSession({ startMin: 545, durationMin: 45 })] });

  expect(findDecodingError(await buildWidgetSnapshot(data, NOW, buildLocalizer()))).toBeUndefined();
});

test('the extension supports the current schema version', () => {
  const declaration = source.find({ rule: { kind: 'property_declaration', regex: 'supportedSchemaVersion' } });

  expect(Number(declaration.field('value').text())).toBe(WIDGET_SCHEMA_VERSION);
});
