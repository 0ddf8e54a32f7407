import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import { SETTINGS, type DatabaseSettings } from '../config/settings';
import { LOG, type Log } from './log';

export interface Runtime {
  settings: DatabaseSettings;
  log: Log;
  database: DataSource;
}

/** Gives every module the process's settings, log and database, and closes the database last. */
@Module({})
export class RuntimeModule {
  static register({ settings, log, database }: Runtime): DynamicModule {
    return {
      module: RuntimeModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({ useFactory: () => database.options, dataSourceFactory: async () => database }),
      ],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: LOG, useValue: log },
      ],
      exports: [SETTINGS, LOG],
    };
  }
}
