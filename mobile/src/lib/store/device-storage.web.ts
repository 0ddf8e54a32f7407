import AsyncStorage from '@react-native-async-storage/async-storage';
import { pack, unpack } from './packing';
import type { KeyValueStorage } from './storage';

/** A page of records in another tab is one event a key. They are reported together. */
const GATHER_MS = 50;

function watch(listener: (keys: string[]) => void): () => void {
  const keys: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const gather = ({ key }: StorageEvent): void => {
    if (key === null) return;
    if (keys.length === 0) timer = setTimeout(() => listener(keys.splice(0)), GATHER_MS);
    keys.push(key);
  };
  window.addEventListener('storage', gather);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', gather);
  };
}

/** A page served over plain HTTP has no locks. */
async function inTurn<T>(lock: string, work: () => Promise<T>): Promise<T> {
  return navigator.locks ? await navigator.locks.request(lock, work) : work();
}

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  multiGet: async (keys) => (await AsyncStorage.multiGet(keys)).map(([key, stored]) => [key, unpack(key, stored)]),
  multiSet: (pairs) => AsyncStorage.multiSet(pairs.map(([key, text]) => [key, pack(key, text)])),
  tabs: { watch, inTurn },
};
