import { inQueueOrder, type Change } from './change';
import type { ListName } from './lists';

/** The unsent changes in memory, found by key or by record without a pass over them all. */
export class Queue {
  private readonly byKey = new Map<string, Change>();
  private readonly byRecord = new Map<string, Change[]>();
  private lowestOrder = 0;
  private highestOrder = 0;
  refused: readonly Change[] = [];

  get size(): number {
    return this.byKey.size;
  }

  get(key: string): Change | undefined {
    return this.byKey.get(key);
  }

  inOrder(): Change[] {
    return [...this.byKey.values()].sort(inQueueOrder);
  }

  of({ list, id }: { list: ListName; id: string }): Change[] {
    return this.byRecord.get(list + id) ?? [];
  }

  takePlace(end: 'front' | 'back'): number {
    return end === 'front' ? --this.lowestOrder : ++this.highestOrder;
  }

  add(change: Change): void {
    this.byKey.set(change.key, change);
    this.byRecord.set(change.list + change.id, [...this.of(change), change].sort(inQueueOrder));
    this.lowestOrder = Math.min(this.lowestOrder, change.order);
    this.highestOrder = Math.max(this.highestOrder, change.order);
    if (change.refusal !== undefined) this.refused = [...this.refused, change];
  }

  drop(change: Change): void {
    const others = this.of(change).filter((other) => other !== change);
    this.byKey.delete(change.key);
    if (others.length > 0) this.byRecord.set(change.list + change.id, others);
    else this.byRecord.delete(change.list + change.id);
    if (change.refusal !== undefined) this.refused = this.refused.filter((other) => other !== change);
  }
}
