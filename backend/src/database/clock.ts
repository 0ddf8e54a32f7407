import { Raw, type FindOperator, type ObjectLiteral, type SelectQueryBuilder } from 'typeorm';

// Every age is measured on the database's clock, the one that all processes share.

export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;

export function olderThan(ageSec: number): FindOperator<Date> {
  return Raw((column) => `${column} < now() - interval '${ageSec} seconds'`);
}

export interface Rate {
  most: number;
  windowSec: number;
}

/** The seconds until one more event fits in the rate, or 0 if it fits now. */
export async function waitSecFor(
  events: SelectQueryBuilder<ObjectLiteral>,
  timeColumn: string,
  { most, windowSec }: Rate,
): Promise<number> {
  const oldestThatCounts = await events
    .select(`extract(epoch FROM clock_timestamp() - ${timeColumn})::float`, 'ageSec')
    .andWhere(`${timeColumn} > now() - make_interval(secs => :windowSec)`, { windowSec })
    .orderBy(timeColumn, 'DESC')
    .offset(most - 1)
    .limit(1)
    .getRawOne<{ ageSec: number }>();
  return oldestThatCounts ? Math.max(0, Math.ceil(windowSec - oldestThatCounts.ageSec)) : 0;
}
