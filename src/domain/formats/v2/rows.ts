/** The fields of a record in the order of its row. A pair is a field that holds a list of records, with their shape. */
export type RowShape = (string | [field: string, elementShape: RowShape])[];

type Fields = Record<string, unknown>;

function packList(records: unknown, shape: RowShape): unknown {
  return Array.isArray(records) ? records.map((record: Fields | null) => record && packRow(record, shape)) : null;
}

/** Returns the values of `record` in the order of `shape`. A missing value is null, and trailing nulls are omitted. */
export function packRow(record: Fields, shape: RowShape): unknown[] {
  const row = shape.map((field) =>
    typeof field === 'string' ? (record[field] ?? null) : packList(record[field[0]], field[1]),
  );
  while (row.at(-1) === null) row.pop();
  return row;
}

export function packRows(records: readonly Fields[], shape: RowShape): unknown[][] {
  return records.map((record) => packRow(record, shape));
}

/** A value that is not a list of rows is passed on, for the schema to refuse. */
function unpackList(rows: unknown, shape: RowShape): unknown {
  return Array.isArray(rows) ? rows.map((row: unknown) => (Array.isArray(row) ? unpackRow(row, shape) : row)) : rows;
}

/** Returns an unvalidated record without the fields that are null or missing in `row`. */
export function unpackRow(row: unknown[], shape: RowShape): Fields {
  const record: Fields = {};
  shape.forEach((field, index) => {
    const value = row[index] ?? null;
    if (value === null) return;
    if (typeof field === 'string') record[field] = value;
    else record[field[0]] = unpackList(value, field[1]);
  });
  return record;
}

export function unpackRows(rows: unknown[][], shape: RowShape): Fields[] {
  return rows.map((row) => unpackRow(row, shape));
}
