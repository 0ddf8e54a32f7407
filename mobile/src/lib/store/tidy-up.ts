import type { LocalCopy } from './local-copy';
import { followCopy } from './send-queue';
import { encode, NAMES } from './stored-format';

/** What is put right at each start, before the user sees anything. */
export async function tidyUp(local: LocalCopy, userPhone: string): Promise<void> {
  const { phone, queue, unreadable } = local.held;
  for (const change of queue.inOrder()) if (change.becameId) await followCopy(local, change, change.becameId);
  // The server has a good copy of a damaged record, which a fetch from the start brings back.
  await local.erase(unreadable.flatMap(({ slot }) => (slot.kind === 'record' ? NAMES.cursor(slot.list) : [])));
  if (phone !== userPhone) await local.write([[NAMES.phone, encode(userPhone)]]);
}
