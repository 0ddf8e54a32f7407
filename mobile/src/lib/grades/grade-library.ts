import { gradeTableSchema, inLibraryOrder, type Grade } from '@billetwise/core';
import { createStore } from 'zustand/vanilla';
import type { Api } from '@/lib/api';
import type { KeyValueStorage } from '@/lib/store';
import { readCachedTable, writeCachedTable } from './grade-cache';

/** A large table on a poor signal. */
const DOWNLOAD_MS = 120_000;

export interface GradesState {
  /** `unavailable` means that this phone has no table yet and could not fetch one. */
  status: 'loading' | 'ready' | 'unavailable';
  grades: readonly Grade[];
}

/** The standard grades: the phone's copy at once, then the server's if it is newer. */
export class GradeLibrary {
  readonly state = createStore<GradesState>(() => ({ status: 'loading', grades: [] }));
  private version?: string;
  private loaded?: Promise<void>;
  private running?: Promise<void>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onUnstored: () => void,
  ) {}

  refresh(api: Api): Promise<void> {
    this.running ??= this.fetch(api).finally(() => (this.running = undefined));
    return this.running;
  }

  private async load(): Promise<void> {
    const table = await readCachedTable(this.storage).catch(() => undefined);
    if (!table) return;
    this.version = table.version;
    this.state.setState({ status: 'ready', grades: table.items });
  }

  private async fetch(api: Api): Promise<void> {
    await (this.loaded ??= this.load());
    if (!this.version) this.state.setState({ status: 'loading' });
    const answer = await api.request({
      method: 'GET',
      path: '/grades',
      query: { since: this.version },
      schema: gradeTableSchema.optional(),
      timeoutMs: DOWNLOAD_MS,
    });
    if (answer.ok && answer.data?.items.length) {
      const table = { ...answer.data, items: inLibraryOrder(answer.data.items) };
      this.version = table.version;
      this.state.setState({ status: 'ready', grades: table.items });
      await writeCachedTable(this.storage, table).catch(this.onUnstored);
    } else if (!this.version) {
      this.state.setState({ status: 'unavailable' });
    }
  }
}
