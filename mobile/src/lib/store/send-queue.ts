import { refusedWith, type ApiFailure } from '../api/client';
import type { Change } from './change';
import { deliver, type Delivered } from './deliver';
import { nameOf } from './lists';
import type { LocalCopy } from './local-copy';
import { NEWS, type SyncNews } from './news';
import type { RemoteStore } from './remote';
import { NAMES } from './stored-format';

export interface SyncParts {
  local: LocalCopy;
  remote: RemoteStore;
  newId: () => string;
  tell: (news: SyncNews) => void;
}

/** Points a record's changes at its copy. The mark lets a restart finish this before the user sees two rows of it. */
export async function followCopy(local: LocalCopy, change: Change, id: string): Promise<void> {
  // Only the mark takes more room, and full storage must not stop the queue.
  await local.writeChanges([{ ...change, becameId: id }]).catch(() => undefined);
  const later = local.held.queue.of(change).filter(({ key }) => key !== change.key);
  await local.writeChanges(later.map((other) => ({ ...other, id })));
  await local.writeChanges([{ ...change, id, becameId: undefined }]);
}

/** The change leaves the queue last, so a restart at any point sends it again and repeats these steps. */
async function settle({ local, tell }: SyncParts, change: Change, { written, theirs }: Delivered): Promise<void> {
  const { list, action, name } = change;
  const record = written && 'updatedAt' in written ? written : undefined;
  const id = written?.id ?? change.id;
  if (id !== change.id) await followCopy(local, change, id);
  await local.keepRecords(list, [record ?? [], theirs ?? []].flat());
  if (written ? !record : action === 'delete' && !theirs) await local.erase([NAMES.record(list, id)]);
  await local.erase([NAMES.change(change.key)]);

  if (record && id !== change.id) tell(NEWS.copied(name, nameOf(list, record)));
  if (action === 'delete' && theirs) tell(NEWS.notDeleted(name));
}

/** Sends the queue in order, and stops at the first failure that may pass. */
export async function sendQueue(parts: SyncParts): Promise<ApiFailure | undefined> {
  const { local, remote, newId, tell } = parts;
  const { queue, records } = local.held;
  for (const { key } of queue.inOrder()) {
    if (local.closed) break;
    const change = queue.get(key);
    const waits = !change || change.refusal !== undefined || queue.of(change)[0] !== change;
    if (waits) continue;
    const result = await deliver(remote, change, records[change.list].get(change.id), newId);
    if (result.ok) {
      await local.alone(() => settle(parts, change, result));
    } else if (refusedWith(result, 400, 413, 422)) {
      await local.writeChanges([{ ...change, refusal: result.message }]);
      tell(NEWS.refused(change.name, result.message));
    } else {
      return result;
    }
  }
  return undefined;
}
