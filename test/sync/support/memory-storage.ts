import type { KeyValueStorage } from '../../../mobile/src/lib/store';

/** A phone's storage. It writes one key at a time, so a fault can fall between any two. */
export class MemoryStorage implements KeyValueStorage {
  /** In characters of keys and values, as a browser counts. */
  capacity = Infinity;
  /** Runs before each key is written or removed, and may throw. */
  beforeWrite = () => {};
  tabs: KeyValueStorage['tabs'];

  constructor(readonly entries = new Map<string, string>()) {}

  dump() {
    return [...this.entries].flat().join('');
  }

  async getAllKeys() {
    return [...this.entries.keys()].sort();
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      this.beforeWrite();
      const growth = value.length - (this.entries.get(key)?.length ?? -key.length);
      if (this.capacity < Infinity && this.dump().length + growth > this.capacity) throw new Error('Storage is full');
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.beforeWrite();
      this.entries.delete(key);
    }
  }
}
