import { encodeUtf8 } from '@/domain/formats/utf8';

export type InternTable<Value> = {
  /** Returns the index of the value that equals `value`, after appending it if there is none. */
  intern: (value: Value) => number;
  /** Returns the size of all values as a JSON array in UTF-8. */
  getByteCount: () => number;
  commitValues: () => void;
  /** Omits the values that were appended after the last `commitValues`. */
  listCommittedValues: () => Value[];
};

export function createInternTable<Value>(): InternTable<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  let byteCount = 0;
  let committedCount = 0;
  return {
    intern(value) {
      const json = JSON.stringify(value);
      if (!indexesByJson.has(json)) {
        indexesByJson.set(json, values.push(value) - 1);
        byteCount += encodeUtf8(json).length + ','.length;
      }
      return indexesByJson.get(json)!;
    },
    getByteCount: () => byteCount,
    commitValues() {
      committedCount = values.length;
    },
    listCommittedValues: () => values.slice(0, committedCount),
  };
}
