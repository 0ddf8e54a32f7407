import type { CalculationFields, MaterialFields, User } from '@billetwise/core';
import { createStore } from 'zustand/vanilla';
import type { ApiFailure } from '../api/client';
import { enterEpoch, findEarlierAccounts, moveWork } from './carry-over';
import type { Change } from './change';
import { fetchList, NO_ROOM, type SyncTrouble } from './fetch-list';
import type { Unreadable } from './held-data';
import { userKey } from './keys';
import { ListStore } from './list-store';
import { LIST_NAMES } from './lists';
import { LocalCopy } from './local-copy';
import { NEWS, type SyncNews } from './news';
import type { RemoteStore } from './remote';
import { sendQueue, type SyncParts } from './send-queue';
import { eraseUser, type KeyValueStorage, type Pair } from './storage';
import { NAMES } from './stored-format';
import { SyncLoop } from './sync-loop';
import { tidyUp } from './tidy-up';

interface StoreOptions {
  storage: KeyValueStorage;
  remote: RemoteStore;
  /** Makes a UUID. */
  newId: () => string;
  user: Pick<User, 'id' | 'phone' | 'epoch'>;
  /** The last step of each run. */
  syncAccount?: () => Promise<ApiFailure | undefined>;
  tell?: (news: SyncNews) => void;
}

export interface SyncStatus {
  running: boolean;
  /** Why the last run stopped short. */
  trouble?: SyncTrouble;
  /** Whether this phone has had the account's lists at least once. */
  fetched: boolean;
  /** Refused changes included. */
  unsent: number;
  refused: readonly Change[];
  unreadable: readonly Unreadable[];
  /** Deleted accounts with this number whose work is still on the phone. */
  earlierAccounts: readonly string[];
}

/** One user's saved work on this phone, kept in step with the server. It never changes its user or its token. */
export class RecordStore {
  readonly calculations: ListStore<CalculationFields>;
  readonly materials: ListStore<MaterialFields>;
  readonly loop = new SyncLoop(() => this.run());
  readonly status = createStore<SyncStatus>(() => ({
    running: false,
    fetched: false,
    unsent: 0,
    refused: [],
    unreadable: [],
    earlierAccounts: [],
  }));
  private readonly local: LocalCopy;
  private readonly parts: SyncParts;
  private readonly unwatch?: () => void;
  /** Whether changes have had to wait. A save that syncs at once is not worth a second toast. */
  private overdue = false;

  constructor(private readonly options: StoreOptions) {
    const { storage, remote, newId, user, tell = () => undefined } = options;
    const local = (this.local = new LocalCopy(storage, user.id));
    this.parts = { local, remote, newId, tell };
    this.calculations = new ListStore('calculations', this.parts, () => this.loop.nudge());
    this.materials = new ListStore('materials', this.parts, () => this.loop.nudge());
    this.unwatch = storage.tabs?.watch((keys) => void local.alone(() => local.load(keys)));
    local.subscribe(() => {
      const { queue, cursors, unreadable } = local.held;
      const fetched = LIST_NAMES.every((list) => cursors[list] !== undefined);
      this.status.setState({ unsent: queue.size, refused: queue.refused, unreadable, fetched });
    });
  }

  /** Reads the phone's storage. It needs no network, and fails only if the storage cannot be read. */
  async load(): Promise<void> {
    const { storage, user } = this.options;
    await this.local.alone(() => this.local.load());
    await tidyUp(this.local, user.phone).catch(() => undefined);
    this.overdue = this.local.held.queue.size > 0;
    this.status.setState({ earlierAccounts: await findEarlierAccounts(storage, user.id, user.phone) });
  }

  /** Sends the queue, then fetches. It never throws: see `status`. */
  sync(): Promise<void> {
    return this.loop.runNow();
  }

  /** From here on nothing is written, even for a request that is on its way. */
  close(): void {
    this.local.closed = true;
    this.loop.stop();
    this.unwatch?.();
  }

  async retry(changes: readonly Change[]): Promise<void> {
    await this.local.writeChanges(changes.map(({ refusal, ...change }) => change));
    this.overdue = true;
    this.loop.nudge();
  }

  async discard(entry: Change | Unreadable): Promise<void> {
    await this.local.erase(['key' in entry ? NAMES.change(entry.key) : entry.name]);
    this.loop.nudge();
  }

  /** Drafts, and whatever could not be read, as stored. */
  readRest(): Promise<Pair[]> {
    return this.local.readRest();
  }

  async settleEarlierWork(choice: 'move' | 'erase'): Promise<void> {
    const { storage, newId } = this.options;
    for (const id of this.status.getState().earlierAccounts) {
      await this.local.alone(() =>
        choice === 'move' ? moveWork(storage, id, this.local, newId) : eraseUser(storage, id),
      );
    }
    this.status.setState({ earlierAccounts: [] });
    this.overdue ||= choice === 'move';
    this.loop.nudge();
  }

  private async run(): Promise<{ retry: boolean }> {
    const { storage, user } = this.options;
    this.status.setState({ running: true });
    const steps = (): Promise<SyncTrouble | undefined> => this.steps();
    // The remote returns its failures, so only storage throws.
    const trouble = await (storage.tabs?.inTurn(userKey(user.id, 'sync'), steps) ?? steps()).catch(() => NO_ROOM);
    const { size, refused } = this.local.held.queue;
    if (this.overdue && size === 0) this.parts.tell(NEWS.synced());
    this.overdue = size > refused.length && (this.overdue || trouble !== undefined);
    this.status.setState({ running: false, trouble });
    return { retry: trouble !== undefined && trouble !== NO_ROOM };
  }

  private async steps(): Promise<SyncTrouble | undefined> {
    const { user, newId, syncAccount } = this.options;
    await this.local.alone(() => enterEpoch(this.local, user.epoch, newId));
    let trouble: SyncTrouble | undefined = await sendQueue(this.parts);
    for (const list of LIST_NAMES) {
      if (!trouble || trouble === NO_ROOM) trouble = (await fetchList(this.parts, list)) ?? trouble;
    }
    if (this.local.closed || (trouble && trouble !== NO_ROOM)) return trouble;
    return (await syncAccount?.()) ?? trouble;
  }
}
