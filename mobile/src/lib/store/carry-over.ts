import type { Change } from './change';
import { splitUserKey, userKey } from './keys';
import { contentOf, labelsOf, LIST_NAMES, nameOf } from './lists';
import { LocalCopy } from './local-copy';
import { eraseUser, inBatches, type KeyValueStorage } from './storage';
import { encode, NAMES } from './stored-format';

/** Each batch is written before its originals are erased, so it needs little spare room and a restart loses none. */
const BATCH = 25;

const BOOKKEEPING = [NAMES.phone, NAMES.epoch, ...LIST_NAMES.map(NAMES.cursor)];

/** Turns each record of `from` into a queued create in `to`. */
async function queueRecords(from: LocalCopy, to: LocalCopy, newId: () => string): Promise<void> {
  const { queue } = to.held;
  for (const list of LIST_NAMES) {
    const newestFirst = [...from.held.records[list].values()].sort((a, b) => b.revision - a.revision);
    for (const batch of inBatches(newestFirst, BATCH)) {
      const creates = batch
        .filter(({ id }) => !queue.of({ list, id }).some(({ action }) => action === 'create'))
        .map((record): Change => ({
          key: newId(),
          order: queue.takePlace('front'),
          list,
          action: 'create',
          id: record.id,
          name: nameOf(list, record),
          at: record.updatedAt,
          labels: labelsOf(list, record),
          content: contentOf(list, record),
        }));
      await to.writeChanges(creates);
      await from.erase(batch.map(({ id }) => NAMES.record(list, id)));
    }
  }
}

/** After the server is restored from a backup, this phone may hold the only copy of a record. */
export async function enterEpoch(local: LocalCopy, epoch: string, newId: () => string): Promise<void> {
  if (local.held.epoch === epoch) return;
  // Another tab may have done it a moment ago.
  await local.load();
  if (local.held.epoch === epoch) return;
  await local.erase(LIST_NAMES.map(NAMES.cursor));
  await queueRecords(local, local, newId);
  await local.write([[NAMES.epoch, encode(epoch)]]);
}

/** The ids of deleted accounts that had this number and still have work on this phone. Empty ones are erased. */
export async function findEarlierAccounts(storage: KeyValueStorage, userId: string, phone: string): Promise<string[]> {
  const own = userKey(userId, '');
  const others = (await storage.getAllKeys()).flatMap((key) => (key.startsWith(own) ? [] : (splitUserKey(key) ?? [])));
  const found: string[] = [];
  for (const { userId: id } of others.filter(({ name }) => name === NAMES.phone)) {
    const [[, text]] = await storage.multiGet([userKey(id, NAMES.phone)]);
    if (text !== encode(phone)) continue;
    if (others.some((key) => key.userId === id && !BOOKKEEPING.includes(key.name))) found.push(id);
    else await eraseUser(storage, id);
  }
  return found;
}

/** The earlier account's number is erased last, so a move that is cut short is offered again. */
export async function moveWork(
  storage: KeyValueStorage,
  userId: string,
  to: LocalCopy,
  newId: () => string,
): Promise<void> {
  const from = new LocalCopy(storage, userId);
  await from.load();
  await queueRecords(from, to, newId);
  for (const batch of inBatches(from.held.queue.inOrder(), BATCH)) {
    await to.writeChanges(
      batch.map(({ refusal, ...change }) => ({ ...change, order: to.held.queue.takePlace('back') })),
    );
    await from.erase(batch.map(({ key }) => NAMES.change(key)));
  }
  const taken = new Map(await to.readRest());
  await to.write((await from.readRest()).filter(([name]) => !taken.has(name)));
  await eraseUser(storage, userId);
}
