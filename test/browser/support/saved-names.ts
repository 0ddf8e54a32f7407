import { sql } from './steps';

/** The names of a user's calculations in PostgreSQL, in the order of the alphabet. */
export async function savedNames(userId: string) {
  const rows = await sql('select fields from calculations where owner_id = $1 and fields is not null', [userId]);
  return rows.map(({ fields }) => fields.name as string).sort();
}
