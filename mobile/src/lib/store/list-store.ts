import { LIMITS } from '@billetwise/core';
import type { NewChange } from './change';
import { checkFields } from './check-fields';
import { ListView, type SavedStamp } from './list-view';
import { conflictCopyOf, contentOf, fingerprint, labelsOf, LISTS, type Fields, type ListName } from './lists';
import { NEWS } from './news';
import { asOpened, type Opened, type SaveResult } from './opened';
import type { SyncParts } from './send-queue';
import { NAMES } from './stored-format';

const STORAGE_FULL = 'This phone’s storage is full. Free some space or delete saved work, then try again.';

/** Drops `undefined` and turns NaN into null, as sending will. */
function asSent(fields: Fields): Fields {
  return JSON.parse(JSON.stringify(fields)) as Fields;
}

/** One list for screens to read and change. A change counts as saved once it is written to the queue. */
export class ListStore<F extends Fields> {
  private readonly view: ListView;

  constructor(
    private readonly list: ListName,
    private readonly parts: Omit<SyncParts, 'remote'>,
    private readonly onQueued: () => void,
  ) {
    this.view = new ListView(parts.local.held, list);
  }

  readonly subscribe = (listener: () => void): (() => void) => this.parts.local.subscribe(listener);

  /** Newest first. The same array until something changes. */
  readonly all = (): readonly (F & SavedStamp)[] => this.view.all() as readonly (F & SavedStamp)[];

  get(id: string): (F & SavedStamp) | undefined {
    return this.view.get(id) as (F & SavedStamp) | undefined;
  }

  open(id: string): Opened | undefined {
    const item = this.view.get(id);
    const copyId = this.parts.local.held.queue.of({ list: this.list, id }).find((change) => change.copyId)?.copyId;
    return item && { ...asOpened(this.list, id, item), copyId };
  }

  create(given: F): Promise<SaveResult> {
    return this.save(async (list) => {
      const checked = checkFields(list, asSent(given));
      if (!checked.ok) return checked;
      if (this.all().length >= LIMITS[list]) {
        return { ok: false, message: `An account holds at most ${LIMITS[list]} ${list}. Delete some to save more.` };
      }
      return { ok: true, opened: await this.add(checked.fields) };
    });
  }

  update(opened: Opened, given: Partial<F>): Promise<SaveResult> {
    return this.save(async (list) => {
      const target = this.follow(opened);
      const shown = this.view.get(target.id);
      const changes = asSent(given);
      const typed = contentOf(list, changes);
      const labelsOnly = Object.keys(typed).length === 0;
      if (labelsOnly && !shown) return { ok: false, message: `“${opened.name}” has been deleted.` };

      // A name that the user left as it was must not undo a rename made on another phone.
      const before = shown ?? { ...LISTS[list].otherLabels, [LISTS[list].nameField]: opened.name };
      const checked = checkFields(list, { ...before, ...typed, ...labelsOf(list, changes, this.view.get(opened.id)) });
      if (!checked.ok) return checked;
      const labels = labelsOf(list, checked.fields, before);
      const saved = asOpened(list, target.id, checked.fields);
      const present = shown && fingerprint(list, shown);

      if (present === saved.fingerprint) {
        if (Object.keys(labels).length > 0) await this.enqueue(saved, { action: 'update', labels });
        return { ok: true, opened: labelsOnly ? { ...target, name: saved.name } : { ...target, ...saved } };
      }
      if (shown && present !== opened.fingerprint) {
        const copy = await this.add(conflictCopyOf(list, checked.fields));
        this.parts.tell(NEWS.copied(saved.name, copy.name));
        return { ok: true, opened: copy };
      }
      const copyId = target.copyId ?? this.parts.newId();
      const content = contentOf(list, checked.fields);
      await this.enqueue(saved, { action: 'update', labels, content, opened: opened.fingerprint, copyId });
      return { ok: true, opened: { ...saved, copyId } };
    });
  }

  remove(opened: Opened): Promise<SaveResult> {
    return this.save(async (list) => {
      const target = this.follow(opened);
      const enqueue = (): Promise<void> => this.enqueue(target, { action: 'delete', opened: opened.fingerprint });
      await enqueue().catch(async () => {
        // Deleting is the way out of full storage, so the record gives up its room. With no cursor it can be refetched.
        await this.parts.local.erase([NAMES.cursor(list)]);
        await this.parts.local.erase([NAMES.record(list, target.id)]);
        await enqueue();
      });
      return { ok: true, opened: target };
    });
  }

  private async add(fields: Fields): Promise<Opened> {
    const { list } = this;
    const opened = asOpened(list, this.parts.newId(), fields);
    await this.enqueue(opened, { action: 'create', labels: labelsOf(list, fields), content: contentOf(list, fields) });
    return opened;
  }

  private follow(opened: Opened): Opened {
    const { copyId, ...rest } = opened;
    const copy = copyId && this.view.get(copyId);
    return copy && fingerprint(this.list, copy) === opened.fingerprint ? { ...rest, id: copyId } : opened;
  }

  private save(step: (list: ListName) => Promise<SaveResult>): Promise<SaveResult> {
    return this.parts.local.alone(() => step(this.list)).catch(() => ({ ok: false, message: STORAGE_FULL }));
  }

  private async enqueue({ id, name }: Opened, what: Omit<NewChange, 'list' | 'id' | 'name' | 'at'>): Promise<void> {
    const order = this.parts.local.held.queue.takePlace('back');
    const at = new Date().toISOString();
    await this.parts.local.writeChanges([{ key: this.parts.newId(), order, list: this.list, id, name, at, ...what }]);
    this.onQueued();
  }
}
