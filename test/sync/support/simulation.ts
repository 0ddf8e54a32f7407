import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { MemoryStore } from '../../../dev/memory-store';
import type { ListStore } from '../../../mobile/src/lib/store';
import { LIST_NAMES, type Fields, type ListName } from '../../../mobile/src/lib/store/lists';
import { allOn } from './records';
import { SimulatedPhone, type World } from './simulated-phone';

const STEPS = 70;

/** With one writer nothing conflicts, so the outcome is known exactly. A restore may leave spare copies. */
export const PLOTS = ['two writers', 'one writer', 'restore from backup'] as const;
type Plot = (typeof PLOTS)[number];

/** Each save has content of its own, told by its tag. */
const contentFor = (list: ListName, tag: string) =>
  list === 'materials'
    ? { density: 8.5, note: tag }
    : { type: 'section', inputs: { tag }, results: {}, materialRef: null };
const tagOf = (record: Fields) => (record.note ?? (record.inputs as Fields).tag) as string;
const named = (list: ListName, name: string) => (list === 'materials' ? { designation: name } : { name });
const byId = (records: readonly Fields[]) =>
  Object.fromEntries(records.map(({ sync, ownerId, ...rest }) => [rest.id, rest]));

export class Simulation implements World {
  private readonly server = new MemoryStore(3);
  readonly remote = this.server.of('user');
  epoch = 'first';
  stragglers: World['stragglers'] = [];
  private readonly phones = [new SimulatedPhone(this), new SimulatedPhone(this)];
  /** The saves that nobody has knowingly replaced or deleted, and the phone that made each. */
  private readonly owed = new Map<string, SimulatedPhone>();
  /** What a plain map would hold after the same actions. */
  private readonly plain: Record<string, Fields> = {};
  private readonly homes = new Map<string, string>();
  private draws = 0;
  private calm = false;

  constructor(
    private readonly seed: number,
    private readonly plot: Plot,
    private readonly tally: Record<string, number>,
  ) {}

  newId() {
    return createHash('md5').update(`${this.plot} ${this.seed} ${this.draws++}`).digest('hex').slice(0, 12);
  }

  happens(fault: string, chance: number) {
    const happens = !this.calm && this.random() < chance;
    if (happens) this.count(fault);
    return happens;
  }

  async meanwhile() {
    if (this.happens('action during a request', 0.08)) await this.step();
  }

  async run() {
    let backup = this.server.accounts;
    for (const phone of this.phones) await phone.restart();
    for (let step = 0; step < STEPS; step++) {
      if (step === 20) backup = structuredClone(backup);
      if (step === 45 && this.plot === 'restore from backup') {
        [this.server.accounts, this.epoch, this.stragglers] = [backup, 'second', []];
        for (const phone of this.phones) await phone.restart();
      }
      await this.step();
      await this.checkNothingDoubled();
    }
    this.calm = true;
    for (const phone of this.phones) await phone.restart();
    for (const phone of this.phones) await phone.sync();
    for (const straggler of this.stragglers) await straggler();
    for (const phone of this.phones) await phone.sync();
    await this.checkEnd();
  }

  private random() {
    return parseInt(this.newId(), 16) / 16 ** 12;
  }

  private pick<T>(items: readonly T[]) {
    return items[Math.floor(this.random() * items.length)];
  }

  private count(event: string) {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
  }

  private async step() {
    const phone = this.pick(this.phones);
    if (phone.down) await phone.restart();
    if (this.random() < 0.1) await this.stragglers.shift()?.();
    const reads = this.plot === 'one writer' && phone === this.phones[1];
    if (!reads && this.random() < 0.65) await this.act(phone);
    else if (!phone.syncing) await phone.sync();

    const shown = LIST_NAMES.flatMap((list) => phone.store[list].all().map(tagOf));
    const missing = [...this.owed].filter(([tag, maker]) => maker === phone && !shown.includes(tag));
    if (!phone.down)
      expect(
        missing.map(([tag]) => tag),
        'saves missing from the phone that made them',
      ).toEqual([]);
  }

  private async act(phone: SimulatedPhone) {
    const list = this.random() < 0.75 ? 'calculations' : 'materials';
    const store = phone.store[list] as unknown as ListStore<Fields>;
    // By id, as the order on screen depends on the clock.
    const item = this.pick([...store.all()].sort((a, b) => (a.id < b.id ? -1 : 1)));
    const action = item ? this.pick(['create', 'edit', 'edit', 'edit a draft', 'star', 'rename', 'delete']) : 'create';
    const stale = action === 'edit a draft' && this.plot !== 'one writer' ? phone.drafts[list] : undefined;
    const from = stale ?? (item && { opened: store.open(item.id)!, tag: tagOf(item) });
    const tag = this.newId();
    const relabels = action === 'star' || action === 'rename';
    const star = list === 'calculations' ? { favourite: action === 'star' && !item.favourite } : {};
    const whole = { ...named(list, tag), ...star, ...contentFor(list, tag) };
    const fields = { create: whole, star, rename: named(list, tag) }[action] ?? contentFor(list, tag);

    const result = await (action === 'create'
      ? store.create(fields)
      : action === 'delete'
        ? store.remove(from.opened)
        : store.update(from.opened, fields));
    expect(result.ok || phone.down, 'a save fails only when the app is killed').toBe(true);
    if (!result.ok) return;
    this.count(action);
    const { id } = result.opened;
    this.plain[id] = { ...this.plain[id], ...fields };
    if (relabels) return;
    if (action !== 'create') this.owed.delete(from.tag);
    if (action === 'delete') return void delete this.plain[id];
    this.owed.set(tag, phone);
    phone.drafts[list] = { opened: JSON.parse(JSON.stringify(result.opened)), tag };
  }

  private async onServer() {
    return (await Promise.all(LIST_NAMES.map((list) => allOn(this.remote, list)))).flat();
  }

  private async checkNothingDoubled() {
    if (this.plot === 'restore from backup') return;
    for (const record of await this.onServer()) {
      const home = this.homes.get(tagOf(record)) ?? record.id;
      if (home !== record.id) expect.fail(`save ${tagOf(record)} was applied to two records`);
      this.homes.set(tagOf(record), home);
    }
  }

  private async checkEnd() {
    await this.checkNothingDoubled();
    const records = await this.onServer();
    expect(records.map(tagOf), 'no save is lost').toEqual(expect.arrayContaining([...this.owed.keys()]));
    for (const phone of this.phones) {
      await phone.restart();
      expect(phone.store.status.getState()).toMatchObject({ unsent: 0, unreadable: [] });
      expect(byId(LIST_NAMES.flatMap<Fields>((list) => phone.store[list].all()))).toEqual(byId(records));
    }
    for (const { name } of records) if (String(name).endsWith('(conflict copy)')) this.count('conflict copy');
    if (this.plot !== 'one writer') return;
    expect(byId(records)).toMatchObject(this.plain);
    expect(records).toHaveLength(Object.keys(this.plain).length);
  }
}
