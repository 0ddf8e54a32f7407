import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient, newPhone } from '../support/api-client';
import { startMockGateway, type MockGateway } from '../support/mock-gateway';
import { DIE_12 } from '../support/samples';
import { runScript, startProductionServer, type ProductionServer } from '../support/server-process';
import { createDatabase, dropDatabase, skipResendWait } from '../support/test-database';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
let gateway: MockGateway;
let databaseUrl: string;
let webDir: string;
let server: ProductionServer;
/** A second process on the same database, which gives up on the gateway quickly. */
let hasty: ProductionServer;

beforeAll(async () => {
  [gateway, databaseUrl, webDir] = await Promise.all([
    startMockGateway(),
    createDatabase(),
    mkdtemp(join(tmpdir(), 'billetwise-')),
  ]);
  await writeFile(join(webDir, 'index.html'), '<title>Billetwise</title>');
  await writeFile(join(webDir, SCRIPT), 'void 0;'.repeat(5000));
  [server, hasty] = await Promise.all([
    startProductionServer(databaseUrl, gateway, { WEB_DIR: webDir }),
    startProductionServer(databaseUrl, gateway, { SMS_TIMEOUT_SEC: '2' }),
  ]);
});

afterAll(async () => {
  await Promise.all([server?.stop(), hasty?.stop(), rm(webDir, { recursive: true })]);
  gateway.close();
  await dropDatabase(databaseUrl);
});

test('it refuses to start without its settings, and names them', async () => {
  const { code, stderr } = await runScript('backend/src/main.ts', { FEATURES: 'qoute', AUTH_SECRET: '' });
  expect(code).toBe(1);
  for (const line of ['DATABASE_URL is missing', 'AUTH_SECRET is missing', 'SMS_URL is missing', 'FEATURES: '])
    expect(stderr).toContain(line);
});

test('two servers that started at once share grades, tokens and caps', async () => {
  const { token, user } = await server.signIn();
  const elsewhere = apiClient(hasty.url, token);
  expect((await elsewhere.get('/grades')).body.items).toHaveLength(294);
  expect((await elsewhere.post('/auth/otp/send', { phone: user.phone })).body.code).toBe('resend_too_soon');
});

test('by default it has no flags on, no stand-in, no other origins, and trusts no proxy', async () => {
  const { user, get, send } = await server.signIn();
  expect(user.features).toEqual([]);
  expect((await get(`/dev/sms?phone=${user.phone}`)).status).toBe(404);
  const lines: string[] = [];
  server.log.on('line', (line) => lines.push(line));
  const { headers } = await send('GET', '/health', undefined, {
    'X-Forwarded-For': '192.0.2.1',
    Origin: 'http://other.example',
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  await vi.waitFor(() => expect(lines.join('\n')).toMatch(/"route":"\/health".*"ip":"127\.0\.0\.1"/), 30_000);
});

test('it serves the browser build compressed, and lets only hashed files be kept', async () => {
  const [page, script] = await Promise.all([fetch(server.url), fetch(`${server.url}/${SCRIPT}`)]);
  expect([await page.text(), (await script.text()).length]).toEqual(['<title>Billetwise</title>', 35_000]);
  expect(page.headers.get('Cache-Control')).toBe('no-cache');
  expect(page.headers.get('Content-Security-Policy')).toContain("img-src 'self' blob: data:");
  expect(script.headers.get('Content-Encoding')).toBe('gzip');
  expect(script.headers.get('Cache-Control')).toContain('immutable');
});

test('a send that the gateway refuses uses up nothing, and leaves the earlier code alive', async () => {
  const [api, phone] = [apiClient(server.url), newPhone()];
  await api.post('/auth/otp/send', { phone });
  const code = await gateway.codeFor(phone);
  await skipResendWait(databaseUrl);
  gateway.answer = 403;
  for (let tries = 0; tries < 11; tries++) {
    expect(await api.post('/auth/otp/send', { phone })).toMatchObject({ status: 503, body: { code: 'sms_failed' } });
  }
  gateway.answer = 202;
  expect((await api.post('/auth/otp/verify', { phone, code })).status).toBe(200);
});

test('a send that times out counts, its code works, and the log holds no secret', async () => {
  const [api, phone] = [apiClient(hasty.url), newPhone()];
  const lines: string[] = [];
  hasty.log.on('line', (line) => lines.push(JSON.stringify({ ...JSON.parse(line), pid: 0, hostname: '' })));
  gateway.answer = 'hang';
  expect(await api.post('/auth/otp/send', { phone })).toMatchObject({ status: 503, body: { code: 'sms_unconfirmed' } });
  gateway.answer = 202;
  expect((await api.post('/auth/otp/send', { phone })).status).toBe(429);
  const code = await gateway.codeFor(phone);
  const { token } = (await api.post('/auth/otp/verify', { phone, code })).body;
  expect((await apiClient(hasty.url, token).get(`/me?phone=${phone}`)).status).toBe(200);

  await hasty.stop();
  expect(lines.join()).toContain('SMS unconfirmed');
  for (const secret of [phone.slice(3), code, token]) expect(lines.join()).not.toContain(secret);
});

test('after a restore, one command ends every token and renews the epoch', async () => {
  const before = await server.signIn();
  expect((await runScript('backend/src/cli/after-restore.ts', { DATABASE_URL: databaseUrl })).code).toBe(0);
  expect((await before.get('/me')).status).toBe(401);
  await skipResendWait(databaseUrl);
  const { user } = await server.signIn(before.user.phone);
  expect(user.id).toBe(before.user.id);
  expect(user.epoch).not.toBe(before.user.epoch);
});

test('on SIGTERM it finishes the save that is under way, then ends', async () => {
  const { token } = await server.signIn();
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' };
  const saving = request(`${server.url}/calculations`, { method: 'POST', headers });
  await once(saving, 'continue');
  const exited = server.stop();
  await vi.waitFor(() => expect(apiClient(server.url).get('/health')).rejects.toThrow(), 30_000);
  const [response] = await once(saving.end(JSON.stringify(DIE_12)), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);
});
