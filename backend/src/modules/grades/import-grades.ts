import { isDeepStrictEqual } from 'node:util';
import type { Grade } from '@billetwise/core';
import { Any, type DataSource } from 'typeorm';
import { exclusively } from '../../database/exclusively';
import { GradeEntity } from './entities/grade.entity';
import { checkGradeCount } from './grade-files';

export interface GradeChanges {
  added: Grade[];
  updated: { grade: Grade; fields: string[] }[];
  removed: Grade[];
  unchanged: number;
}

const UPSERT_SQL = `
  INSERT INTO grades (id, digest, fields) SELECT value->>'id', md5(value::text), value FROM json_array_elements($1)
  ON CONFLICT (id) DO UPDATE SET digest = excluded.digest, fields = excluded.fields`;

function differingFields(before: Grade, after: Grade): string[] {
  const fields = Object.keys({ ...before, ...after }) as (keyof Grade)[];
  return fields.filter((field) => !isDeepStrictEqual(before[field], after[field]));
}

function compare(held: Grade[], given: Grade[], prune: boolean): GradeChanges {
  const unmatched = new Map(held.map((grade) => [grade.id, grade]));
  const changes: GradeChanges = { added: [], updated: [], removed: [], unchanged: 0 };
  for (const grade of given) {
    const before = unmatched.get(grade.id);
    unmatched.delete(grade.id);
    const fields = before && differingFields(before, grade);
    if (!fields) changes.added.push(grade);
    else if (fields.length > 0) changes.updated.push({ grade, fields });
    else changes.unchanged += 1;
  }
  return { ...changes, removed: prune ? [...unmatched.values()] : [] };
}

/** Adds and updates by id, in one transaction. With `prune`, it also removes every grade that it was not given. */
export function importGrades(
  database: DataSource,
  grades: Grade[],
  { prune = false, dryRun = false } = {},
): Promise<GradeChanges> {
  return exclusively(database, 'grade table', async (manager) => {
    const held = (await manager.find(GradeEntity, { order: { id: 'ASC' } })).map((row) => row.fields);
    const changes = compare(held, grades, prune);
    checkGradeCount(held.length + changes.added.length - changes.removed.length);
    if (!dryRun) {
      await manager.query(UPSERT_SQL, [
        JSON.stringify([...changes.added, ...changes.updated.map(({ grade }) => grade)]),
      ]);
      await manager.delete(GradeEntity, { id: Any(changes.removed.map((grade) => grade.id)) });
    }
    return changes;
  });
}
