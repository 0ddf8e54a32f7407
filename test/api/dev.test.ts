import { expect, test } from 'vitest';
import { DEMO_PHONE, stockDemoAccount } from '../../dev/demo-login';
import { SAMPLE_CALCULATIONS } from '../../dev/samples';
import { signIn } from '../support/api-client';
import { runScript } from '../support/server-process';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

test('the demo account has each sample once, with results', async () => {
  await stockDemoAccount(server.app);
  await stockDemoAccount(server.app);
  const { items } = (await (await signIn(server.url, DEMO_PHONE)).get('/calculations')).body;
  expect(items).toMatchObject(SAMPLE_CALCULATIONS);
  for (const { results } of items) expect(Object.keys(results).length).toBeGreaterThan(2);
});

test('the last code is told to this machine alone', async () => {
  const { user } = await signIn(server.url);
  const askFrom = async (remoteAddress: string) =>
    (await server.app.inject({ url: `/dev/sms?phone=${user.phone}`, remoteAddress })).statusCode;
  expect([await askFrom('::1'), await askFrom('192.0.2.1')]).toEqual([200, 404]);
});

test('a taken port is explained in one line', async () => {
  const { port } = new URL(server.url);
  expect(await runScript('dev/main.ts', { PORT: '0', APP_PORT: port, DATABASE_URL: server.databaseUrl })).toMatchObject(
    {
      code: 1,
      stderr: `Port ${port} is taken. Stop what is using it, or set APP_PORT to a free port.\n`,
    },
  );
});
