// Loaded ahead of an operator's command, so that it works on the same database as `npm run dev`.
import { devDatabaseUrl } from './database';

if (!process.env.DATABASE_URL) {
  process.env.DATABASE_URL = devDatabaseUrl();
  console.log('DATABASE_URL is not set, so this is the development database.');
}
