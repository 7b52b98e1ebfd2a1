type InternTable<Value> = {
  values: Value[];
  /** Returns the index in `values` for `key`, calling `createValue` only for a new key. */
  intern: (key: string, createValue: () => Value) => number;
};

export function createInternTable<Value>(): InternTable<Value> {
  const values: Value[] = [];
  const indexes = new Map<string, number>();
  return {
    values,
    intern(key, createValue) {
      if (!indexes.has(key)) indexes.set(key, values.push(createValue()) - 1);
      return indexes.get(key)!;
    },
  };
}
