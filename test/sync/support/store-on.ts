import { randomUUID } from 'node:crypto';
import { RecordStore, type RemoteStore } from '../../../mobile/src/lib/store';
import { MemoryStorage } from './memory-storage';

/** A loaded store that syncs only when it is told to. */
export async function storeOn(remote: RemoteStore, storage = new MemoryStorage()) {
  const toasts: string[] = [];
  const user = { id: 'user', phone: '+919876543210', epoch: 'first' };
  const store = new RecordStore({ storage, remote, user, newId: randomUUID, tell: ({ text }) => toasts.push(text) });
  await store.load();
  return Object.assign(store, { toasts });
}
