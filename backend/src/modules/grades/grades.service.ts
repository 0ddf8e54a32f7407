import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { GradeEntity } from './entities/grade.entity';
import { readGradeFiles } from './grade-files';
import { importGrades } from './import-grades';

const SHIPPED_TABLE = join(__dirname, '../../../data/grades');

const VERSION = `md5(coalesce(string_agg(digest, '' ORDER BY id COLLATE "C"), ''))`;
export const GRADE_VERSION_SQL = `SELECT ${VERSION} AS version FROM grades`;
export const GRADE_TABLE_SQL = `
  SELECT json_build_object('version', ${VERSION}, 'items', coalesce(json_agg(fields ORDER BY id COLLATE "C"), '[]'))::text AS json
  FROM grades`;

@Injectable()
export class GradesService implements OnModuleInit {
  constructor(private readonly database: DataSource) {}

  /** A new database starts with the shipped table. After that, the table is the operator's. */
  async onModuleInit(): Promise<void> {
    if (await this.database.manager.exists(GradeEntity)) return;
    const files = (await readdir(SHIPPED_TABLE)).filter((name) => name.endsWith('.json'));
    await importGrades(this.database, await readGradeFiles(files.map((name) => join(SHIPPED_TABLE, name))));
  }

  async version(): Promise<string> {
    const [{ version }] = await this.database.query<{ version: string }[]>(GRADE_VERSION_SQL);
    return version;
  }

  /** As text, since parsing the table only to write it out again would hold up every other request. */
  async tableJson(): Promise<string> {
    const [{ json }] = await this.database.query<{ json: string }[]>(GRADE_TABLE_SQL);
    return json;
  }
}
