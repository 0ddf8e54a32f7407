import { ERROR_STATUS, LIMITS, whyUnstorable, type ErrorCode } from '@billetwise/core';
import type { ApiFailure, ApiResult } from '../mobile/src/lib/api/client';
import { LISTS, type Fields, type ListName } from '../mobile/src/lib/store/lists';
import type { RemoteStore, ServerRecord, Write, Written } from '../mobile/src/lib/store/remote';

interface Shelf {
  /** In the order of their revisions. */
  rows: Map<string, Written>;
  /** The id of the record that each applied key wrote. */
  receipts: Map<string, string>;
}

type Account = Record<ListName, Shelf> & { revision: number };

function refuse(code: ErrorCode, message: string, current?: ServerRecord | null): ApiFailure {
  return { ok: false, kind: 'refused', status: ERROR_STATUS[code], code, message, current };
}

function isLive(row: Written | undefined): row is ServerRecord {
  return row !== undefined && !row.deleted;
}

/** A stand-in for the server's /calculations and /materials, held in memory. */
export class MemoryStore {
  accounts = new Map<string, Account>();

  constructor(private readonly pageSize = 500) {}

  /** The store as one signed-in user sees it. */
  of(ownerId: string): RemoteStore {
    return {
      changesSince: async (list, since) => {
        const newer = [...this.account(ownerId)[list].rows.values()].filter(({ revision }) => revision > since);
        const page = newer.slice(0, this.pageSize);
        const deletedIds = page.filter((row) => !isLive(row)).map(({ id }) => id);
        const cursor = page.at(-1)?.revision ?? since;
        return {
          ok: true,
          data: { items: page.filter(isLive), deletedIds, cursor, hasMore: newer.length > page.length },
        };
      },
      create: async (write, fields) => this.once(ownerId, write, () => this.insert(ownerId, write, fields)),
      update: async (write, fields) => this.once(ownerId, write, () => this.alter(ownerId, write, fields)),
      remove: async (write) => {
        const answer = this.once(ownerId, write, () => this.alter(ownerId, write));
        return answer.ok ? { ok: true, data: undefined } : answer;
      },
    };
  }

  private account(ownerId: string): Account {
    const shelf = (): Shelf => ({ rows: new Map(), receipts: new Map() });
    const account = this.accounts.get(ownerId) ?? { revision: 0, calculations: shelf(), materials: shelf() };
    this.accounts.set(ownerId, account);
    return account;
  }

  /** `change` gives the row's new form, less its id and revision. */
  private once(ownerId: string, { list, id, key }: Write, change: () => ApiResult<Fields>): ApiResult<Written> {
    const account = this.account(ownerId);
    const { rows, receipts } = account[list];
    const repeated = rows.get(receipts.get(key) ?? '');
    if (repeated) return { ok: true, data: repeated };
    const changed = change();
    if (!changed.ok) return changed;
    const row = { ...changed.data, id, revision: ++account.revision } as Written;
    rows.delete(id);
    rows.set(id, row);
    receipts.set(key, id);
    return { ok: true, data: row };
  }

  private insert(ownerId: string, { list, id }: Write, fields: Fields): ApiResult<Fields> {
    const { rows } = this.account(ownerId)[list];
    const before = rows.get(id);
    if (before) return refuse('conflict', 'This id was saved before.', isLive(before) ? before : null);
    if (rows.size >= LIMITS[list] && [...rows.values()].filter(isLive).length >= LIMITS[list]) {
      return refuse('account_full', `An account can hold at most ${LIMITS[list].toLocaleString('en')} ${list}.`);
    }
    return merge(list, { ownerId, createdAt: new Date().toISOString() }, fields);
  }

  /** Without fields, it deletes. */
  private alter(ownerId: string, { list, id, baseRevision }: Write, fields?: Fields): ApiResult<Fields> {
    const before = this.account(ownerId)[list].rows.get(id);
    if (!isLive(before)) return refuse('not_found', 'There is no such record.');
    if (before.revision !== (baseRevision ?? before.revision))
      return refuse('conflict', 'It has changed since.', before);
    return fields ? merge(list, before, fields) : { ok: true, data: { deleted: true } };
  }
}

function merge(list: ListName, before: Fields, fields: Fields): ApiResult<Fields> {
  const body = JSON.stringify(fields);
  if (Buffer.byteLength(body) > LIMITS.jsonBodyBytes) return refuse('too_large', 'The body is too large.');
  const parsed = LISTS[list].schema.safeParse({ ...before, ...JSON.parse(body) });
  const cause = parsed.error?.issues[0].message ?? whyUnstorable(fields);
  if (cause) return refuse('invalid_request', cause);
  const onlyStars = Object.keys(fields).every((field) => field in LISTS[list].otherLabels);
  return { ok: true, data: { ...before, ...parsed.data, ...(!onlyStars && { updatedAt: new Date().toISOString() }) } };
}
