import { DataSource } from 'typeorm';
import { OperatorError } from '../common/run-command';
import type { DatabaseSettings } from '../config/settings';
import { AnalysisEntity } from '../modules/analysis/entities/analysis.entity';
import { GuessCountEntity } from '../modules/auth/entities/guess-count.entity';
import { SentCodeEntity } from '../modules/auth/entities/sent-code.entity';
import { TokenEntity } from '../modules/auth/entities/token.entity';
import { CalculationEntity } from '../modules/calculations/entities/calculation.entity';
import { GradeEntity } from '../modules/grades/entities/grade.entity';
import { MaterialEntity } from '../modules/materials/entities/material.entity';
import { ReceiptEntity } from '../modules/records/entities/receipt.entity';
import { UserEntity } from '../modules/users/entities/user.entity';
import { exclusively } from './exclusively';
import { CreateTables1799445600000 } from './migrations/1799445600000-create-tables';

const CONNECT_TIMEOUT_MS = 5000;

/** Connects and migrates. Of several processes that start at once, one migrates while the others wait. */
export async function openDatabase(settings: DatabaseSettings): Promise<DataSource> {
  const database = new DataSource({
    type: 'postgres',
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'billetwise',
    // gen_random_uuid() is built in from PostgreSQL 13, so the server needs no right to install anything.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    extra: { keepAlive: true },
    entities: [
      UserEntity,
      TokenEntity,
      GuessCountEntity,
      SentCodeEntity,
      GradeEntity,
      CalculationEntity,
      MaterialEntity,
      ReceiptEntity,
      AnalysisEntity,
    ],
    migrations: [CreateTables1799445600000],
  });
  await database.initialize().catch((error: Error) => {
    throw unreachableDatabase(settings.DATABASE_URL, error);
  });
  await exclusively(database, 'migrations', () => database.runMigrations());
  return database;
}

export function unreachableDatabase(url: string, { message, code }: NodeJS.ErrnoException): OperatorError {
  const { host, pathname } = new URL(url);
  return new OperatorError(
    `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.`,
  );
}
