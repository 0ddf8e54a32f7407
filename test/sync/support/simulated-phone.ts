import { UNREACHABLE, type ApiFailure, type ApiResult } from '../../../mobile/src/lib/api/client';
import { RecordStore, type Opened, type RemoteStore } from '../../../mobile/src/lib/store';
import type { ListName } from '../../../mobile/src/lib/store/lists';
import { MemoryStorage } from './memory-storage';
import { intercept } from './records';

export interface World {
  remote: RemoteStore;
  epoch: string;
  /** False from the time that the faults stop. */
  happens(fault: string, chance: number): boolean;
  newId(): string;
  /** Requests that are still on their way to the server. */
  stragglers: (() => Promise<unknown>)[];
  /** Lets either user act while a request is out. */
  meanwhile(): Promise<void>;
}

const refusal = (status: number): ApiFailure => ({ ok: false, kind: 'refused', status, code: 'fault', message: '' });

/** The real store on a bad network, in an app that can be killed before any write. */
export class SimulatedPhone {
  store!: RecordStore;
  /** What its user has open in a tool, which survives restarts. */
  drafts: Partial<Record<ListName, { opened: Opened; tag: string }>> = {};
  syncing = false;
  private life = { over: true };
  private readonly disk = new Map<string, string>();

  constructor(private readonly world: World) {}

  get down() {
    return this.life.over;
  }

  async restart() {
    const { world } = this;
    this.life.over = true;
    const life = (this.life = { over: false });
    const storage = new MemoryStorage(this.disk);
    storage.beforeWrite = () => {
      life.over ||= world.happens('killed between writes', 0.03);
      if (life.over) throw new Error('Killed');
    };
    const remote = intercept(world.remote, async (call): Promise<ApiResult<unknown>> => {
      if (life.over || world.happens('lost request', 0.05)) return UNREACHABLE;
      if (world.happens('500', 0.03)) return refusal(500);
      if (world.happens('401', 0.02)) {
        life.over = true;
        return refusal(401);
      }
      if (world.happens('late request', 0.03)) {
        world.stragglers.push(call);
        return UNREACHABLE;
      }
      if (world.happens('repeat', 0.05)) world.stragglers.push(call);
      await world.meanwhile();
      const answer = await call();
      await world.meanwhile();
      if (world.happens('500 after the commit', 0.02)) return refusal(500);
      return world.happens('lost reply', 0.08) ? UNREACHABLE : answer;
    });
    const user = { id: 'user', phone: '+919876543210', epoch: world.epoch };
    this.store = new RecordStore({ storage, remote, user, newId: () => world.newId() });
    await this.store.load();
  }

  async sync() {
    this.syncing = true;
    await this.store.sync();
    this.syncing = false;
  }
}
