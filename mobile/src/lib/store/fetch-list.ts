import type { ApiFailure } from '../api/client';
import type { ListName } from './lists';
import type { SyncParts } from './send-queue';
import { encode, NAMES } from './stored-format';

export const NO_ROOM = {
  kind: 'no-room',
  message: 'This phone’s storage is full, so some of your work cannot be kept here for use offline. Free some space.',
} as const;

export type SyncTrouble = ApiFailure | typeof NO_ROOM;

/** Brings in what changed on the server. The cursor never passes a record that is not in storage. */
export async function fetchList({ local, remote }: SyncParts, list: ListName): Promise<SyncTrouble | undefined> {
  const { cursors, records, unreadable } = local.held;
  const isStored = (id: string): boolean =>
    records[list].has(id) || unreadable.some(({ name }) => name === NAMES.record(list, id));
  let since = cursors[list];
  let roomy = true;
  for (let hasMore = true; hasMore && !local.closed;) {
    const answer = await remote.changesSince(list, since ?? 0);
    if (!answer.ok) return answer;
    const { items, deletedIds, cursor } = answer.data;
    await local.alone(async () => {
      await local.erase(deletedIds.filter(isStored).map((id) => NAMES.record(list, id)));
      if (!(await local.keepRecords(list, items))) roomy = false;
      // A delete on full storage may have cleared the cursor while this page was on its way.
      const follows = roomy && cursors[list] === since;
      if (follows && cursor !== since) await local.write([[NAMES.cursor(list), encode(cursor)]]);
    });
    since = cursor;
    hasMore = answer.data.hasMore;
  }
  return roomy ? undefined : NO_ROOM;
}
