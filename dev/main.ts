import { portSchema, ReaderProcess, readSettings, runCommand, settingsSchema, stopOnSignal } from '@billetwise/backend';
import { devDatabaseUrl } from './database';
import { DEMO_PHONE, stockDemoAccount } from './demo-login';
import { startDevServer } from './dev-server';
import { startExpo } from './expo';
import { checkPortFree, networkAddresses } from './network';
import { SmsStandIn } from './sms-stand-in';

const portsSchema = settingsSchema.pick({ PORT: true }).extend({ APP_PORT: portSchema.default(8081) });

runCommand(async () => {
  const withApp = !process.argv.includes('--api-only');
  const { PORT, APP_PORT } = readSettings(portsSchema, process.env);
  await checkPortFree('PORT', PORT);
  if (withApp) await checkPortFree('APP_PORT', APP_PORT);

  const { app, port } = await startDevServer(
    { LOG_LEVEL: 'warn', CORS_ORIGINS: '*', ...process.env, DATABASE_URL: devDatabaseUrl() },
    new SmsStandIn((phone, code) => console.log(`Sign-in code for ${phone}: ${code}`)),
    new ReaderProcess(),
  );
  await stockDemoAccount(app);

  const expo = withApp ? startExpo(APP_PORT, port) : undefined;
  stopOnSignal(() => {
    expo?.kill();
    return app.close();
  });
  expo?.once('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });

  console.log('\nBilletwise is running. Ctrl-C stops it.');
  if (withApp) {
    console.log(`  Browser  http://localhost:${APP_PORT}`);
    for (const address of networkAddresses())
      console.log(`  Phone    exp://${address}:${APP_PORT} in Expo Go, on the same network`);
  }
  console.log(`  API      http://localhost:${port}, described at /docs`);
  console.log(`  Sign in with any mobile number, or ${DEMO_PHONE} for sample work. Its code is printed here.\n`);
});
