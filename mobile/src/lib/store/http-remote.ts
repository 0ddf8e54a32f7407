import { changePageSchema, deletedRecordSchema, IDEMPOTENCY_HEADER } from '@billetwise/core';
import * as z from 'zod';
import type { Api } from '../api/client';
import { serverRecordSchema, type RemoteStore } from './remote';

/** A full page takes a while on a weak signal. Most are empty, so only a fetch after a failed one waits this long. */
const PAGE_TIMEOUT_MS = 90_000;

const pageSchema = changePageSchema(serverRecordSchema);
const writtenSchema = z.union([deletedRecordSchema, serverRecordSchema]);

export function httpRemote(api: Api): RemoteStore {
  let timeoutMs: number | undefined;
  return {
    changesSince: async (list, since) => {
      const page = await api.request({
        method: 'GET',
        path: `/${list}`,
        query: { since },
        schema: pageSchema,
        timeoutMs,
      });
      if (!page.ok) timeoutMs = PAGE_TIMEOUT_MS;
      else if (!page.data.hasMore) timeoutMs = undefined;
      return page;
    },
    create: ({ list, id, key }, fields) =>
      api.request({
        method: 'POST',
        path: `/${list}`,
        headers: { [IDEMPOTENCY_HEADER]: key },
        body: { ...fields, id },
        schema: writtenSchema,
      }),
    update: ({ list, id, key, baseRevision }, fields) =>
      api.request({
        method: 'PUT',
        path: `/${list}/${id}`,
        headers: { [IDEMPOTENCY_HEADER]: key },
        body: { ...fields, baseRevision },
        schema: writtenSchema,
      }),
    remove: ({ list, id, key, baseRevision }) =>
      api.request({
        method: 'DELETE',
        path: `/${list}/${id}`,
        headers: { [IDEMPOTENCY_HEADER]: key },
        query: { baseRevision },
        schema: z.undefined(),
      }),
  };
}
