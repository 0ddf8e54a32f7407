import { EventEmitter } from 'node:events';
import { LIMITS } from '@billetwise/core';
import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';
import { LOG, type Log } from '../../common/log';
import { SETTINGS, type DatabaseSettings } from '../../config/settings';
import { exclusively } from '../../database/exclusively';

const QUEUE = 'analysis';
const GRACE_SEC = 5;
/** A job whose process died is handed out once more, soon enough for the phone that is waiting. */
const JOB_RULES = { expireInSeconds: LIMITS.analysisWorkSec + GRACE_SEC, retryLimit: 1, retentionHours: 1 };

/** A queued job is only the id of an analysis, so the queue holds nothing of a user's. */
@Injectable()
export class AnalysisQueue extends EventEmitter<{ added: [] }> implements OnModuleInit, OnApplicationShutdown {
  private readonly boss: PgBoss;

  constructor(
    private readonly database: DataSource,
    @Inject(SETTINGS) settings: DatabaseSettings,
    @Inject(LOG) log: Log,
  ) {
    super();
    this.boss = new PgBoss({
      connectionString: settings.DATABASE_URL,
      max: 2,
      schedule: false,
      maintenanceIntervalSeconds: GRACE_SEC,
      deleteAfterDays: 1,
    });
    this.boss.on('error', (error) => log.error({ err: error }, 'job queue failed'));
  }

  async onModuleInit(): Promise<void> {
    await exclusively(this.database, 'migrations', async () => {
      await this.boss.start();
      await this.boss.createQueue(QUEUE);
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.boss.stop({ graceful: false });
  }

  /** Queues the job in the transaction that stores its analysis, so that neither exists without the other. */
  async add(id: string, store: (manager: EntityManager) => Promise<void>): Promise<void> {
    await this.database.transaction(async (manager) => {
      await store(manager);
      const db: PgBoss.Db = { executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }) };
      await this.boss.send(QUEUE, {}, { id, db, ...JOB_RULES });
    });
    this.emit('added');
  }

  /** Says whether there was a job. pg-boss's own `work` would crash the process if the database went away in mid-job. */
  async runNext(run: (id: string) => Promise<void>): Promise<boolean> {
    const [job] = await this.boss.fetch(QUEUE);
    if (!job) return false;
    await run(job.id);
    await this.boss.deleteJob(QUEUE, job.id);
    return true;
  }
}
