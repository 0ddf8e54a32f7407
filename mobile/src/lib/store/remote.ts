import { recordStampSchema, type ChangePage, type DeletedRecord } from '@billetwise/core';
import type * as z from 'zod';
import type { ApiResult } from '../api/client';
import type { Fields, ListName } from './lists';

/** Its fields are checked later, so that one record from a newer app cannot hold up a whole page. */
export const serverRecordSchema = recordStampSchema.omit({ ownerId: true }).loose();
export type ServerRecord = z.infer<typeof serverRecordSchema>;

/** A repeat is answered with its record as that now is, which may be deleted. */
export type Written = ServerRecord | DeletedRecord;

export interface Write {
  list: ListName;
  id: string;
  /** A write with a key that was applied before changes nothing. */
  key: string;
  /** Without one, the write is made whatever the record's revision. */
  baseRevision?: number;
}

/** The store interface: one user's records on the server. */
export interface RemoteStore {
  changesSince(list: ListName, cursor: number): Promise<ApiResult<ChangePage<ServerRecord>>>;
  create(write: Write, fields: Fields): Promise<ApiResult<Written>>;
  update(write: Write, fields: Fields): Promise<ApiResult<Written>>;
  remove(write: Write): Promise<ApiResult<undefined>>;
}
