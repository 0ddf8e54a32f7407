import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { createLog } from '../common/log';
import { runCommand, stopOnSignal } from '../common/run-command';
import { RuntimeModule } from '../common/runtime.module';
import { readSettings, workerSettingsSchema } from '../config/settings';
import { openDatabase } from '../database/open-database';
import { AnalysisRunnerModule } from '../modules/analysis/analysis-runner.module';
import { ReaderProcess } from './reader-process';

runCommand(async () => {
  const settings = readSettings(workerSettingsSchema, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const runtime = RuntimeModule.register({ settings, log, database: await openDatabase(settings) });
  const worker = await NestFactory.createApplicationContext(
    { ...AnalysisRunnerModule.register(new ReaderProcess()), imports: [runtime] },
    { logger: false, abortOnError: false },
  );
  stopOnSignal(() => worker.close());
  log.info('ready');
});
