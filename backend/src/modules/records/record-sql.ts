import { LIMITS } from '@billetwise/core';
import type { ListName } from './record-list';

const PAGE_RECORDS = 500;
const PAGE_BYTES = 1_000_000;

const COLUMNS = 'owner_id AS "ownerId", id, revision, created_at AS "createdAt", updated_at AS "updatedAt", fields';
const LIVE_AT_BASE = 'owner_id = $1 AND id = $3 AND fields IS NOT NULL AND ($4::bigint IS NULL OR revision = $4)';

/**
 * A whole write as one statement, and so one transaction and one round trip. It gives no row if nothing was applied.
 *
 * The owner's row stays locked until the commit, so revisions become visible in order and a cursor skips none.
 * If two requests race with one key, the receipt's primary key undoes the second.
 */
function write(list: ListName, heldChange: number, change: string): string {
  return `
    WITH owner AS (
      SELECT revision + 1 AS next, ${list}_held AS held FROM users
      WHERE id = $1 AND NOT EXISTS (SELECT FROM receipts WHERE owner_id = $1 AND list = '${list}' AND key = $2)
      FOR NO KEY UPDATE
    ), changed AS (
      ${change} RETURNING ${COLUMNS}
    ), counted AS (
      UPDATE users SET revision = changed.revision, ${list}_held = ${list}_held + ${heldChange}
      FROM changed WHERE users.id = $1
    ), receipt AS (
      INSERT INTO receipts (owner_id, list, key, record_id) SELECT $1, '${list}', $2, id FROM changed WHERE $2 IS NOT NULL
    )
    SELECT * FROM changed`;
}

export type RecordSql = Record<'page' | 'find' | 'findByKey' | 'create' | 'update' | 'remove', string>;

/** $1 is always the owner. A write takes its Idempotency-Key as $2 and the record's id as $3. */
export function recordSql(list: ListName): RecordSql {
  return {
    page: `
      SELECT ${COLUMNS}, "hasMore" FROM (
        SELECT *, sum(size_bytes) OVER so_far - size_bytes AS bytes_before, lead(true, 1, false) OVER so_far AS "hasMore"
        FROM ${list} WHERE owner_id = $1 AND revision > $2::bigint
        WINDOW so_far AS (ORDER BY revision ROWS UNBOUNDED PRECEDING)
        ORDER BY revision LIMIT ${PAGE_RECORDS}
      ) page WHERE bytes_before < ${PAGE_BYTES} ORDER BY revision`,
    find: `SELECT ${COLUMNS} FROM ${list} WHERE owner_id = $1 AND id = $2`,
    findByKey: `
      SELECT ${COLUMNS} FROM ${list}
      WHERE owner_id = $1 AND id = (SELECT record_id FROM receipts WHERE owner_id = $1 AND list = '${list}' AND key = $2)`,
    create: write(
      list,
      1,
      `INSERT INTO ${list} (owner_id, id, revision, size_bytes, created_at, updated_at, fields)
       SELECT $1, $3, next, octet_length($4::text), now(), now(), $4::json FROM owner WHERE held < ${LIMITS[list]}
       ON CONFLICT (owner_id, id) DO NOTHING`,
    ),
    update: write(
      list,
      0,
      `UPDATE ${list} SET revision = next, updated_at = CASE WHEN $6 THEN now() ELSE updated_at END, (fields, size_bytes) = (
         SELECT merged, octet_length(merged::text) FROM (
           SELECT json_object_agg(key, coalesce(given.value, kept.value)) AS merged
           FROM json_each(fields) kept FULL JOIN json_each($5) given USING (key)
         ) merging
       ) FROM owner WHERE ${LIVE_AT_BASE}`,
    ),
    remove: write(
      list,
      -1,
      `UPDATE ${list} SET revision = next, size_bytes = 0, created_at = NULL, updated_at = NULL, fields = NULL
       FROM owner WHERE ${LIVE_AT_BASE}`,
    ),
  };
}
