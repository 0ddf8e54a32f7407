import { userSchema, type SignedIn, type Unit, type User } from '@billetwise/core';
import { isEqual } from 'ohash';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Api, ApiFailure } from '../api/client';
import { httpRemote, RecordStore, type KeyValueStorage, type SyncNews } from '../store';
import { eraseUser } from '../store/storage';
import { eraseSession, readSession, SESSION_KEY, writeSession, type StoredSession } from './stored-session';

interface SessionOptions {
  storage: KeyValueStorage;
  connect: (token: string, onUnauthorised: () => void) => Api;
  newId: () => string;
  tell: (news: SyncNews) => void;
}

/** What belongs to one token. */
export interface Account {
  token: string;
  api: Api;
  store: RecordStore;
}

export interface SessionState {
  status: 'loading' | 'signed-out' | 'signed-in';
  /** Why the user is back at sign-in. */
  notice?: string;
  lastPhone?: string;
  user?: User;
  account?: Account;
}

const ENDED = 'Your sign-in has ended. Sign in again: your work on this phone is safe.';
const DELETED = 'Your account and its data have been deleted.';
const CLEARED = 'You are signed out, and your data has been erased from this phone.';

/** Who is signed in on this phone. It starts from storage alone, so it needs no signal. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private stored?: StoredSession;
  /** A deletion whose answer never came. If the token proves dead and nothing was saved since, the phone is cleared. */
  private unconfirmedDeletion?: { token: string; unsent: number };

  constructor(private readonly options: SessionOptions) {}

  async load(): Promise<void> {
    this.show(await readSession(this.options.storage).catch(() => undefined));
  }

  /** Follows a sign-in or sign-out in another tab of the browser. */
  watchTabs(): (() => void) | undefined {
    return this.options.storage.tabs?.watch(async (keys) => {
      if (!keys.includes(SESSION_KEY)) return;
      const before = this.stored;
      await this.load();
      // This tab may have written something since the other one cleared up.
      if (before && !this.stored) await eraseUser(this.options.storage, before.user.id);
    });
  }

  readonly signIn = ({ token, user }: SignedIn): Promise<void> => {
    const unsentUnit = this.stored?.user.id === user.id ? this.stored.unsentUnit : undefined;
    return this.keep({ token, user, unsentUnit });
  };

  /** Unsent changes go too, so ask first. */
  readonly signOut = async (): Promise<void> => {
    const api = this.state.getState().account?.api;
    await this.leave();
    void api?.request({ method: 'POST', path: '/auth/logout', schema: z.undefined() });
  };

  /** The phone is cleared only once the server has deleted the account. */
  readonly deleteAccount = async (): Promise<ApiFailure | undefined> => {
    const { account, user } = this.state.getState();
    if (!account) return undefined;
    const { api, store, token } = account;
    const result = await api.request({ method: 'DELETE', path: '/me', schema: z.undefined() });
    if (!result.ok) {
      if (result.kind === 'unreachable') this.unconfirmedDeletion = { token, unsent: store.status.getState().unsent };
      return result;
    }
    await store.settleEarlierWork('erase');
    if (this.stored?.user.id === user?.id) await this.leave(DELETED);
    return undefined;
  };

  readonly setDefaultUnit = async (unsentUnit: Unit): Promise<void> => {
    if (this.stored) await this.keep({ ...this.stored, unsentUnit });
    this.state.getState().account?.store.loop.nudge();
  };

  private async leave(notice?: string): Promise<void> {
    const { stored } = this;
    this.show(undefined, notice);
    if (stored) await eraseSession(this.options.storage, stored);
  }

  private keep(stored: StoredSession): Promise<void> {
    this.show(stored);
    return writeSession(this.options.storage, stored);
  }

  private show(stored: StoredSession | undefined, notice = stored && ENDED): void {
    const before = this.state.getState();
    const stays = before.account?.token === stored?.token && before.user?.epoch === stored?.user.epoch;
    if (!stays) before.account?.store.close();
    this.stored = stored;
    if (!stored?.token) {
      return this.state.setState({ status: 'signed-out', notice, lastPhone: stored?.user.phone }, true);
    }
    const user = { ...stored.user, defaultUnit: stored.unsentUnit ?? stored.user.defaultUnit };
    const account = stays ? before.account : this.openAccount(stored.token, user);
    this.state.setState({ status: 'signed-in', user, account }, true);
  }

  private openAccount(token: string, user: User): Account {
    const { connect, ...shared } = this.options;
    const api = connect(token, () => void this.onUnauthorised(token));
    const syncAccount = (): Promise<ApiFailure | undefined> => this.syncAccount(api, token);
    return { token, api, store: new RecordStore({ ...shared, user, remote: httpRemote(api), syncAccount }) };
  }

  private async onUnauthorised(token: string): Promise<void> {
    if (this.stored?.token !== token) return;
    const unsent = this.state.getState().account?.store.status.getState().unsent;
    if (isEqual(this.unconfirmedDeletion, { token, unsent })) await this.leave(CLEARED);
    else await this.keep({ ...this.stored, token: undefined });
  }

  /** Sends a unit that is waiting, and takes in the account as the server has it. */
  private async syncAccount(api: Api, token: string): Promise<ApiFailure | undefined> {
    const sent = this.stored?.unsentUnit;
    const body = sent && { defaultUnit: sent };
    const answer = await api.request({ method: body ? 'PUT' : 'GET', path: '/me', body, schema: userSchema });
    if (!answer.ok) return answer;
    this.unconfirmedDeletion = undefined;
    const { stored } = this;
    if (stored?.token === token && (sent || !isEqual(stored.user, answer.data))) {
      await this.keep({
        token,
        user: answer.data,
        unsentUnit: stored.unsentUnit === sent ? undefined : stored.unsentUnit,
      });
    }
    return undefined;
  }
}
