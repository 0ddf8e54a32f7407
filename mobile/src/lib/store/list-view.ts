import { recordMadeBy } from './change';
import type { HeldData } from './held-data';
import { LISTS, type Fields, type ListName } from './lists';

export interface SavedStamp {
  id: string;
  createdAt: string;
  updatedAt: string;
  sync: 'synced' | 'pending' | 'refused';
}

type Item = Fields & SavedStamp;

interface Entry {
  item: Item;
  /** The place in the queue of its last unsent save. */
  order: number;
}

/** Unsent work comes first whatever the phone's clock says, then the rest by the server's. */
function isNewer(a: Entry, b: Entry): boolean {
  if (a.order !== b.order) return a.order > b.order;
  return a.item.updatedAt === b.item.updatedAt ? a.item.id > b.item.id : a.item.updatedAt > b.item.updatedAt;
}

/** A list as screens show it: the queue laid over the server's records. An untouched item keeps its identity. */
export class ListView {
  private readonly byId = new Map<string, Item>();
  private entries: Entry[] = [];
  private items: readonly Item[] = [];

  constructor(
    private readonly held: HeldData,
    private readonly list: ListName,
  ) {}

  all(): readonly Item[] {
    this.catchUp();
    return this.items;
  }

  get(id: string): Item | undefined {
    this.catchUp();
    return this.byId.get(id);
  }

  /** Sorts only what was touched, and merges that into the rest. */
  private catchUp(): void {
    const touched = this.held.touched[this.list];
    if (touched.size === 0) return;
    const fresh = [...touched].flatMap((id) => this.layOver(id) ?? []).sort((a, b) => (isNewer(a, b) ? -1 : 1));
    for (const id of touched) this.byId.delete(id);
    for (const { item } of fresh) this.byId.set(item.id, item);

    const merged: Entry[] = [];
    let next = 0;
    for (const entry of this.entries) {
      if (touched.has(entry.item.id)) continue;
      while (next < fresh.length && isNewer(fresh[next], entry)) merged.push(fresh[next++]);
      merged.push(entry);
    }
    this.entries = merged.concat(fresh.slice(next));
    this.items = this.entries.map(({ item }) => item);
    touched.clear();
  }

  private layOver(id: string): Entry | undefined {
    const record = this.held.records[this.list].get(id);
    const changes = this.held.queue.of({ list: this.list, id });
    const sync = changes.some(({ refusal }) => refusal !== undefined) ? 'refused' : 'pending';
    let item: Item | undefined = record && { ...record, sync: 'synced' };
    let order = -Infinity;
    for (const change of changes) {
      const { action, content, labels = {}, at } = change;
      if (content) item ??= { ...recordMadeBy(change), id, createdAt: at, updatedAt: at, sync };
      item = item && action !== 'delete' ? { ...item, ...content, ...labels, sync } : undefined;
      if (item && (content || LISTS[this.list].nameField in labels)) {
        item.updatedAt = at;
        order = change.order;
      }
    }
    return item && { item, order };
  }
}
