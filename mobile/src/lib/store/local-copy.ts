import type { Change } from './change';
import { HeldData } from './held-data';
import { userKey } from './keys';
import type { ListName } from './lists';
import type { ServerRecord } from './remote';
import { keysOfUser, readKeys, type KeyValueStorage, type Pair } from './storage';
import { encode, NAMES, slotNamed } from './stored-format';

/** One user's records and queue on this phone. Memory changes only after storage has. */
export class LocalCopy {
  readonly held = new HeldData();
  closed = false;
  private readonly prefix: string;
  private readonly listeners = new Set<() => void>();
  private readonly unstored = new Set<string>();
  private lastStep: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {
    this.prefix = userKey(userId, '');
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads these storage keys, or all of the user's. */
  async load(keys?: readonly string[]): Promise<void> {
    const own = keys?.filter((key) => key.startsWith(this.prefix)) ?? (await keysOfUser(this.storage, this.userId));
    const values = await readKeys(this.storage, own);
    this.absorb([...values].map(([key, text]) => [key.slice(this.prefix.length), text]));
  }

  /** The user's keys that are not held in memory, as stored: drafts, and whatever could not be read. */
  async readRest(): Promise<Pair[]> {
    const names = (await keysOfUser(this.storage, this.userId)).map((key) => key.slice(this.prefix.length));
    const rest = [...names.filter((name) => !slotNamed(name)), ...this.held.unreadable.map(({ name }) => name)];
    const values = await readKeys(
      this.storage,
      rest.map((name) => this.prefix + name),
    );
    return rest.map((name) => [name, values.get(this.prefix + name) ?? '']);
  }

  /** Runs a step that reads the queue and then writes it, with no other such step in between. */
  alone<T>(step: () => Promise<T>): Promise<T> {
    const done = this.lastStep.then(step);
    this.lastStep = done.catch(() => undefined);
    return done;
  }

  async write(pairs: Pair[]): Promise<void> {
    if (pairs.length === 0) return;
    await this.open().multiSet(pairs.map(([name, text]) => [this.prefix + name, text]));
    this.absorb(pairs);
  }

  async erase(names: string[]): Promise<void> {
    if (names.length === 0) return;
    await this.open().multiRemove(names.map((name) => this.prefix + name));
    this.absorb(names.map((name) => [name, null]));
  }

  writeChanges(changes: Change[]): Promise<void> {
    return this.write(changes.map(({ key, ...body }) => [NAMES.change(key), encode(body)]));
  }

  /**
   * False if there was no room. The server has these records, so they then show from memory, and what was written
   * of the new ones is taken back to leave that room for saves.
   */
  async keepRecords(list: ListName, records: ServerRecord[]): Promise<boolean> {
    const pairs = records.map(({ id, ownerId, ...rest }): Pair => [NAMES.record(list, id), encode(rest)]);
    try {
      await this.write(pairs);
      for (const [name] of pairs) this.unstored.delete(name);
      return true;
    } catch {
      for (const { id } of records) if (!this.held.records[list].has(id)) this.unstored.add(NAMES.record(list, id));
      await this.erase(pairs.map(([name]) => name).filter((name) => this.unstored.has(name)));
      this.absorb(pairs);
      return false;
    }
  }

  /** An answer that arrives after sign-out must leave nothing on the phone. */
  private open(): KeyValueStorage {
    if (this.closed) throw new Error('This user has left.');
    return this.storage;
  }

  private absorb(entries: [name: string, text: string | null][]): void {
    for (const [name, text] of entries) this.held.absorb(name, text);
    for (const listener of this.listeners) listener();
  }
}
