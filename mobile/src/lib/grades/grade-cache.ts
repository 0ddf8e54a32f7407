import type { Grade, GradeTable } from '@billetwise/core';
import { inBatches, readKeys, type KeyValueStorage } from '@/lib/store/storage';

const PREFIX = 'grades:';
const INDEX_KEY = `${PREFIX}index`;
/** Android cannot read a row over 2 MB, and a grade is about 1 kB. */
const GRADES_PER_KEY = 100;

interface Index {
  version: string;
  keys: string[];
}

/** Nothing if there is no whole table: a part of one would hide grades. */
export async function readCachedTable(storage: KeyValueStorage): Promise<GradeTable | undefined> {
  const [[, stored]] = await storage.multiGet([INDEX_KEY]);
  if (!stored) return undefined;
  const { version, keys } = JSON.parse(stored) as Index;
  const parts = [...(await readKeys(storage, keys)).values()].filter((part) => part !== null);
  return parts.length === keys.length
    ? { version, items: parts.flatMap((part) => JSON.parse(part) as Grade[]) }
    : undefined;
}

/** The index is written last, so the old table stays whole until the new one is. */
export async function writeCachedTable(storage: KeyValueStorage, { version, items }: GradeTable): Promise<void> {
  const parts = inBatches(items, GRADES_PER_KEY);
  const keys = parts.map((_, place) => `${PREFIX}${version}:${place}`);
  try {
    await storage.multiSet(parts.map((part, place) => [keys[place], JSON.stringify(part)]));
    await storage.multiSet([[INDEX_KEY, JSON.stringify({ version, keys } satisfies Index)]]);
  } catch (error) {
    // Saves need the room.
    await storage.multiRemove(keys);
    throw error;
  }
  const wanted = new Set([INDEX_KEY, ...keys]);
  const spent = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && !wanted.has(key));
  if (spent.length > 0) await storage.multiRemove(spent);
}
