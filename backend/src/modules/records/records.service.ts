import { randomUUID } from 'node:crypto';
import { LIMITS, recordIdSchema, type ChangePage, type DeletedRecord } from '@billetwise/core';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, signedOut } from '../../common/api-error';
import { UserEntity } from '../users/entities/user.entity';
import type { SyncedRecordEntity } from './entities/synced-record.entity';
import { RECORD_LIST, type RecordList } from './record-list';
import { recordSql, type RecordSql } from './record-sql';

type Row = Omit<SyncedRecordEntity, 'sizeBytes'>;
export type Item = Omit<Row, 'fields'>;
export type Stored = Item | DeletedRecord;

/** Who asks for a change, and under which Idempotency-Key. */
export interface Change {
  ownerId: string;
  key?: string;
}

function toStored({ fields, id, ownerId, revision, createdAt, updatedAt }: Row): Stored {
  return fields
    ? Object.assign(fields, { id, ownerId, revision, createdAt, updatedAt })
    : { id, revision, deleted: true };
}

function isLive(stored: Stored): stored is Item {
  return !('deleted' in stored);
}

@Injectable()
export class RecordsService {
  private readonly sql: RecordSql;

  constructor(
    private readonly database: DataSource,
    @Inject(RECORD_LIST) private readonly list: RecordList,
  ) {
    this.sql = recordSql(list.name);
  }

  async page(ownerId: string, since: number): Promise<ChangePage<Item>> {
    const rows = await this.database.query<(Row & { hasMore: boolean })[]>(this.sql.page, [ownerId, since]);
    const last = rows.at(-1);
    return {
      items: rows.map(toStored).filter(isLive),
      deletedIds: rows.filter((row) => !row.fields).map((row) => row.id),
      cursor: last?.revision ?? since,
      hasMore: last?.hasMore ?? false,
    };
  }

  async find(ownerId: string, id: string): Promise<Item> {
    const item = await this.one(this.sql.find, ownerId, this.wellFormed(id));
    if (!item || !isLive(item)) throw this.notFound();
    return item;
  }

  create({ ownerId, key }: Change, body: unknown): Promise<Stored> {
    return this.once({ ownerId, key }, async () => {
      const { id = randomUUID(), ...fields } = this.list.dto.create.schema.parse(body);
      return (await this.one(this.sql.create, ownerId, key, id, JSON.stringify(fields))) ?? this.refuseNew(ownerId, id);
    });
  }

  update(change: Change, id: string, body: unknown): Promise<Stored> {
    return this.once(change, () => {
      const { baseRevision, ...fields } = this.list.dto.update.schema.parse(body);
      const dated = Object.keys(fields).some((field) => !this.list.undatedFields.includes(field));
      return this.alter(this.sql.update, change, id, baseRevision, JSON.stringify(fields), dated);
    });
  }

  async remove(change: Change, id: string, baseRevision?: number): Promise<void> {
    await this.once(change, () => this.alter(this.sql.remove, change, id, baseRevision));
  }

  /** A write whose key has a receipt applies nothing. Whatever that is refused for, the receipt's record is the answer. */
  private async once({ ownerId, key }: Change, write: () => Promise<Stored>): Promise<Stored> {
    try {
      return await write();
    } catch (refusal) {
      const repeated = key && (await this.one(this.sql.findByKey, ownerId, key));
      if (!repeated) throw refusal;
      return repeated;
    }
  }

  private async alter(sql: string, { ownerId, key }: Change, id: string, ...values: unknown[]): Promise<Stored> {
    const altered = await this.one(sql, ownerId, key, this.wellFormed(id), ...values);
    if (altered) return altered;
    const current = await this.find(ownerId, id);
    throw new ApiError('conflict', `This ${this.list.noun} has changed since that revision.`, { current });
  }

  private async refuseNew(ownerId: string, id: string): Promise<never> {
    const { name, noun } = this.list;
    const taken = await this.one(this.sql.find, ownerId, id);
    if (taken) {
      throw new ApiError('conflict', `A ${noun} with this id was saved before.`, {
        current: isLive(taken) ? taken : null,
      });
    }
    if (!(await this.database.manager.existsBy(UserEntity, { id: ownerId }))) throw signedOut();
    throw new ApiError(
      'account_full',
      `An account can hold at most ${LIMITS[name].toLocaleString('en')} ${name}. Delete some to save more.`,
    );
  }

  private async one(sql: string, ...values: unknown[]): Promise<Stored | undefined> {
    const [row] = await this.database.query<Row[]>(sql, values);
    return row && toStored(row);
  }

  private wellFormed(id: string): string {
    if (!recordIdSchema.safeParse(id).success) throw this.notFound();
    return id;
  }

  private notFound(): ApiError {
    return new ApiError('not_found', `There is no such ${this.list.noun}.`);
  }
}
