/** An in-memory `KeyValueStorage`. Set `failReads` or `failWrites` to simulate a storage failure. */
export function createMemoryStorage(initialPairs: Iterable<readonly [string, string]> = []) {
  const storage = {
    values: new Map(initialPairs),
    failReads: false,
    failWrites: false,
    async getAllKeys() {
      if (storage.failReads) throw new Error('Simulated storage read failure.');
      return [...storage.values.keys()];
    },
    async multiGet(keys: readonly string[]) {
      return keys.map((key) => [key, storage.values.get(key) ?? null] as const);
    },
    async multiSet(pairs: [string, string][]) {
      if (storage.failWrites) throw new Error('Simulated storage write failure.');
      pairs.forEach(([key, value]) => storage.values.set(key, value));
    },
    async multiRemove(keys: readonly string[]) {
      if (storage.failWrites) throw new Error('Simulated storage write failure.');
      keys.forEach((key) => storage.values.delete(key));
    },
  };
  return storage;
}
