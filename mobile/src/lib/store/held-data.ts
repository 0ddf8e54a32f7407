import { recordStampSchema, revisionSchema } from '@billetwise/core';
import * as z from 'zod';
import { changeBodySchema } from './change';
import { LISTS, type ListName } from './lists';
import { Queue } from './queue';
import type { ServerRecord } from './remote';
import { decode, slotNamed, type Slot } from './stored-format';

function perList<T>(make: (list: ListName) => T): Record<ListName, T> {
  return { calculations: make('calculations'), materials: make('materials') };
}

const stampSchema = recordStampSchema.omit({ id: true, ownerId: true });
const storedRecordSchemas = perList((list) => LISTS[list].schema.extend(stampSchema.shape) as typeof stampSchema);
const textSchema = z.string();

export interface Unreadable {
  name: string;
  slot: Extract<Slot, { kind: 'record' | 'change' }>;
  reason: string;
}

/** One user's stored keys, decoded. Start-up, the store's own writes and another tab's all come in through `absorb`. */
export class HeldData {
  /** Only what the server sent. */
  readonly records = perList(() => new Map<string, ServerRecord>());
  readonly cursors: Partial<Record<ListName, number>> = {};
  readonly queue = new Queue();
  /** The ids whose record or changes are newer than the list that the screens last read. */
  readonly touched = perList(() => new Set<string>());
  unreadable: readonly Unreadable[] = [];
  phone?: string;
  epoch?: string;

  absorb(name: string, text: string | null): void {
    const slot = slotNamed(name);
    if (!slot) return;
    if (this.unreadable.some((entry) => entry.name === name)) {
      this.unreadable = this.unreadable.filter((entry) => entry.name !== name);
    }
    const read = <T>(schema: z.ZodType<T>): T | undefined => {
      if (text === null) return undefined;
      const { value, reason } = decode(text, schema);
      const holdsWork = slot.kind === 'record' || slot.kind === 'change';
      if (reason && holdsWork) this.unreadable = [...this.unreadable, { name, slot, reason }];
      return value;
    };

    if (slot.kind === 'record') {
      const record = read(storedRecordSchemas[slot.list]);
      if (record) this.records[slot.list].set(slot.id, { ...record, id: slot.id });
      else this.records[slot.list].delete(slot.id);
      this.touched[slot.list].add(slot.id);
    } else if (slot.kind === 'change') {
      const before = this.queue.get(slot.key);
      const after = read(changeBodySchema);
      if (before) this.queue.drop(before);
      if (after) this.queue.add({ ...after, key: slot.key });
      for (const change of [before, after]) if (change) this.touched[change.list].add(change.id);
    } else if (slot.kind === 'cursor') {
      this.cursors[slot.list] = read(revisionSchema);
    } else {
      this[slot.kind] = read(textSchema);
    }
  }
}
