import type { DataSource } from 'typeorm';
import { databaseSettingsSchema, readSettings } from '../config/settings';
import { openDatabase } from '../database/open-database';

export async function withDatabase<Result>(work: (database: DataSource) => Promise<Result>): Promise<Result> {
  const database = await openDatabase(readSettings(databaseSettingsSchema, process.env));
  return work(database).finally(() => database.destroy());
}
