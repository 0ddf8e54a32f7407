import { randomUUID } from 'node:crypto';
import { createApi } from '../../../mobile/src/lib/api';
import { Session } from '../../../mobile/src/lib/session/session';
import { describeStatus } from '../../../mobile/src/lib/store';
import { signIn } from '../../support/api-client';
import type { TestServer } from '../../support/test-server';
import { MemoryStorage } from './memory-storage';
import { lines } from './records';

/** The app without its screens: the real session, store and HTTP client, on a storage in memory. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly toasts: string[] = [];
  session!: Session;
  /** Where requests end up instead of at the server. */
  detour?: { baseUrl: string; timeoutMs?: number };

  constructor(private readonly server: TestServer) {}

  get state() {
    return this.session.state.getState();
  }

  get store() {
    return this.state.account!.store;
  }

  get report() {
    return describeStatus(this.store.status.getState());
  }

  get lines() {
    return lines(this.store.calculations.all());
  }

  async restart() {
    this.session = new Session({
      storage: this.storage,
      newId: randomUUID,
      tell: ({ text }) => this.toasts.push(text),
      connect: (token, onUnauthorised) => ({
        request: (request) =>
          createApi({ baseUrl: this.server.url, token, onUnauthorised, ...this.detour }).request(request),
      }),
    });
    await this.session.load();
    await this.state.account?.store.load();
  }

  /** Signs in and syncs. Gives a client that sees the account on the server. */
  async signIn(number?: string) {
    await this.restart();
    await this.server.skipResendWait();
    const account = await signIn(this.server.url, number);
    await this.session.signIn(account);
    await this.store.load();
    await this.store.sync();
    return { ...account, lines: async () => lines((await account.get('/calculations')).body.items) };
  }
}
