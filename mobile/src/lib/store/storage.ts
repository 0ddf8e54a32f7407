import { userKey } from './keys';

export type Pair = [key: string, value: string];

/** The part of AsyncStorage that the store uses. No call is taken to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: Pair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** In a browser, whose tabs share one storage. */
  tabs?: {
    /** Reports the keys that another tab has changed. */
    watch(listener: (keys: string[]) => void): () => void;
    inTurn<T>(lock: string, work: () => Promise<T>): Promise<T>;
  };
}

/** On phones, AsyncStorage's multiGet takes time in the square of the number of keys. */
const KEYS_PER_READ = 250;

export function inBatches<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

export async function readKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<Map<string, string | null>> {
  const values = new Map<string, string | null>();
  for (const batch of inBatches(keys, KEYS_PER_READ)) {
    for (const [key, value] of await storage.multiGet(batch)) values.set(key, value);
  }
  return values;
}

export async function keysOfUser(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const prefix = userKey(userId, '');
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function eraseUser(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await keysOfUser(storage, userId);
  if (keys.length > 0) await storage.multiRemove(keys);
}
