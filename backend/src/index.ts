export { createApp, type App } from './app';
export { OperatorError, runCommand, stopOnSignal } from './common/run-command';
export {
  databaseSettingsSchema,
  portSchema,
  readSettings,
  settingsSchema,
  type Environment,
  type Settings,
} from './config/settings';
export { unreachableDatabase } from './database/open-database';
export { explainPortError, listen } from './http/listen';
export type { ImageReader, ImageReading } from './modules/analysis/image-reader';
export type { SmsOutcome, SmsSender } from './modules/auth/sms-sender';
export { TokensService } from './modules/auth/tokens.service';
export { UsersService } from './modules/users/users.service';
export { ReaderProcess } from './worker/reader-process';
