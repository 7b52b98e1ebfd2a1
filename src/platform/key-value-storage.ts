export type KeyValueStorage = {
  /** A missing key maps to null. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction, or none of them. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
};
