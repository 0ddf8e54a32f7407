import { refusedWith, type ApiFailure, type ApiResult } from '../api/client';
import { recordMadeBy, type Change } from './change';
import { conflictCopyOf, fingerprint, type Fields } from './lists';
import { serverRecordSchema, type RemoteStore, type ServerRecord, type Written } from './remote';

/** Past this, a record that another phone keeps starring waits for the next run. */
const MOST_RESENDS = 3;

type Answer = ApiResult<Written | undefined>;

/** The change is finished with. */
export interface Delivered {
  ok: true;
  /** The record that took it. Its id is another if the change became a copy. */
  written?: Written;
  /** The other phone's version, which stood in its way. */
  theirs?: ServerRecord;
}

function send(remote: RemoteStore, change: Change, baseRevision?: number): Promise<Answer> {
  const write = { list: change.list, id: change.id, key: change.key, baseRevision };
  if (change.action === 'create') return remote.create(write, recordMadeBy(change));
  if (change.action === 'delete') return remote.remove(write);
  return remote.update(write, { ...change.content, ...change.labels });
}

function conflictIn(answer: Answer): ServerRecord | undefined {
  return !answer.ok && answer.kind === 'refused' ? serverRecordSchema.safeParse(answer.current).data : undefined;
}

/** Whether the change can be made on this record without destroying content that its user never saw. */
function isSafeOn({ list, opened, content }: Change, record: Fields): boolean {
  const present = fingerprint(list, record);
  return present === opened || (content !== undefined && present === fingerprint(list, content));
}

/** Sends one change until it is applied, has become a copy or is dropped. `held` is the phone's copy of its record. */
export async function deliver(
  remote: RemoteStore,
  change: Change,
  held: ServerRecord | undefined,
  newId: () => string,
): Promise<Delivered | ApiFailure> {
  const heldRevision = held && isSafeOn(change, held) ? held.revision : 0;
  let answer = await send(remote, change, change.opened === undefined ? undefined : heldRevision);
  let theirs = conflictIn(answer);
  for (let resends = 0; !answer.ok && theirs && isSafeOn(change, theirs); resends++) {
    if (change.action === 'create') return { ok: true, written: theirs };
    if (resends === MOST_RESENDS) return answer;
    answer = await send(remote, change, theirs.revision);
    theirs = conflictIn(answer);
  }
  if (answer.ok) return { ok: true, written: answer.data };
  if (!refusedWith(answer, 404, 409)) return answer;
  if (!change.content) return { ok: true, theirs };

  // The copy keeps the change's key: if its answer is lost, the repeat of the change is answered with the copy.
  const { list, key, copyId = newId() } = change;
  const copy = conflictCopyOf(list, recordMadeBy(change));
  answer = await remote.create({ list, key, id: copyId }, copy);
  if (refusedWith(answer, 409)) answer = await remote.create({ list, key, id: newId() }, copy);
  return answer.ok ? { ok: true, written: answer.data, theirs } : answer;
}
