import { reopenInputs, type Entries, type ToolModel } from '@billetwise/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '@/lib/store/keys';
import type { Draft } from './worksheet';

/** Long enough to keep storage out of a run of keystrokes. */
const WRITE_AFTER_MS = 250;

/** Keeps one user's drafts on the phone, one key a tool. */
export class DraftStorage {
  private stored = new Map<string, string | null>();
  private readonly unwritten = new Map<string, Draft<unknown>>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly userId: string,
    private readonly onFailure: () => void,
  ) {}

  async load(types: string[]): Promise<void> {
    this.stored = new Map(await AsyncStorage.multiGet(types.map((type) => this.keyOf(type))));
  }

  read<I extends Entries>(model: ToolModel<I>): Draft<I> | undefined {
    const text = this.stored.get(this.keyOf(model.type));
    if (!text) return undefined;
    try {
      const draft = JSON.parse(text) as Draft<Record<string, unknown>>;
      const reopened = reopenInputs(model, draft.inputs);
      return reopened.ok ? { ...draft, inputs: reopened.inputs } : undefined;
    } catch {
      // A damaged draft must not keep its tool from opening.
      return undefined;
    }
  }

  write({ type, formatVersion }: ToolModel, { inputs, opened, unsaved }: Draft<Entries>): void {
    this.unwritten.set(this.keyOf(type), { inputs: { ...inputs, formatVersion }, opened, unsaved });
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.flush(), WRITE_AFTER_MS);
  }

  flush(): void {
    const pairs = [...this.unwritten].map(([key, draft]): [string, string] => [key, JSON.stringify(draft)]);
    this.stop();
    if (pairs.length > 0) AsyncStorage.multiSet(pairs).catch(this.onFailure);
  }

  /** Writes nothing more: after a sign-out, a late write would leave the user's work on the phone. */
  stop(): void {
    clearTimeout(this.timer);
    this.unwritten.clear();
  }

  private keyOf(type: string): string {
    return userKey(this.userId, `draft:${type}`);
  }
}
