import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { createApp } from './app';
import { LOG, type Log } from './common/log';
import { runCommand, stopOnSignal } from './common/run-command';
import { readSettings, settingsSchema } from './config/settings';
import { listen } from './http/listen';
import { GatewaySender } from './sms/gateway-sender';
import { gatewaySettingsSchema } from './sms/gateway-settings';
import { ReaderProcess } from './worker/reader-process';

const productionSettingsSchema = settingsSchema.extend({
  ...gatewaySettingsSchema.shape,
  WEB_DIR: z.string().default(join(__dirname, '../../mobile/dist/web')),
  RUN_READER: z.stringbool().default(true),
});

runCommand(async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const app = await createApp({
    settings,
    smsSender: new GatewaySender(settings),
    imageReader: settings.RUN_READER ? new ReaderProcess({ givesWay: true }) : undefined,
  });
  const port = await listen(app, settings);
  const log = app.get<Log>(LOG);
  stopOnSignal(() => {
    log.info('draining');
    return app.close();
  });
  if (!existsSync(settings.WEB_DIR)) log.warn({ webDir: settings.WEB_DIR }, 'no browser build: serving the API alone');
  log.info({ port }, 'ready');
});
