import { signedInSchema } from '@billetwise/core';
import { describe, expect, test } from 'vitest';
import { apiClient, lastCode, newPhone, signIn } from '../support/api-client';
import { atOnce, tally } from '../support/many';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

async function waitingForCode(phone = newPhone()) {
  const api = apiClient(server.url);
  const code = () => lastCode(server.url, phone);
  const send = () => api.post('/auth/otp/send', { phone });
  const verify = async (typed: string | Promise<string>) => api.post('/auth/otp/verify', { phone, code: await typed });
  const guess = async () => verify((await code()) === '000000' ? '000001' : '000000');
  const resend = () => server.skipResendWait().then(send);
  expect((await resend()).status).toBe(200);
  return { code, send, resend, verify, guess };
}

test('two spellings of a number are one account', async () => {
  const first = await signIn(server.url, '+91 98765-43210');
  await server.skipResendWait();
  const second = await signIn(server.url, '+91 098765 43210');
  expect(signedInSchema.parse(first).user).toMatchObject({ phone: '+919876543210', defaultUnit: 'mm' });
  expect(second.user).toEqual(first.user);
  expect(second.token).not.toBe(first.token);
});

test.each(['9876543210', '+911234', 9876543210, undefined])('%j is refused as a number', async (phone) => {
  expect(await apiClient(server.url).post('/auth/otp/send', { phone })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(/^phone: /) },
  });
});

describe('a code', () => {
  const expired = { status: 401, body: { code: 'code_expired' } };

  test('works once, even when it is sent twice at once', async () => {
    const { code, verify } = await waitingForCode();
    expect(tally(await atOnce(2, () => verify(code())))).toEqual({ 200: 1, 401: 1 });
    expect(await verify(code())).toMatchObject(expired);
  });

  test('lasts five minutes, and a try after that is not counted', async () => {
    const { code, verify, resend, guess } = await waitingForCode();
    await server.sql(`UPDATE sent_codes SET sent_at = sent_at - interval '5 minutes'`);
    expect(await verify(code())).toMatchObject(expired);
    await resend();
    expect((await guess()).body.attemptsLeft).toBe(4);
  });

  test('that was never sent has expired', async () => {
    const answer = await apiClient(server.url).post('/auth/otp/verify', { phone: newPhone(), code: '123456' });
    expect(answer).toMatchObject(expired);
  });

  test('is voided by the next, which does not reset the count', async () => {
    const { code, verify, resend, guess } = await waitingForCode();
    const old = await code();
    await guess();
    do await resend();
    while ((await code()) === old);
    expect(await verify(old)).toMatchObject({ status: 401, body: { code: 'wrong_code', attemptsLeft: 3 } });
  });

  test('resets the count when it is right', async () => {
    const { code, verify, resend, guess } = await waitingForCode();
    await atOnce(4, guess);
    expect((await verify(code())).status).toBe(200);
    await resend();
    expect((await guess()).body.attemptsLeft).toBe(4);
  });

  test('is sent once in 30 seconds, and ten times a day', async () => {
    const { send, resend } = await waitingForCode();
    await server.skipResendWait();
    expect(tally(await atOnce(5, send))).toEqual({ 200: 1, 429: 4 });
    const { body, headers } = await send();
    expect(body.code).toBe('resend_too_soon');
    expect(body.retryAfterSec).toBeLessThanOrEqual(30);
    expect(headers.get('Retry-After')).toBe(String(body.retryAfterSec));

    for (let sent = 2; sent < 10; sent++) expect((await resend()).status).toBe(200);
    expect(await resend()).toMatchObject({ status: 429, body: { message: expect.stringContaining('10 codes a day') } });
  });
});

describe('the lockout', () => {
  const lockedOut = { status: 429, body: { code: 'locked_out' } };

  test('begins at the fifth wrong code, voids the code, and ends with a fresh count', async () => {
    const { code, verify, resend, guess } = await waitingForCode();
    for (const attemptsLeft of [4, 3, 2, 1])
      expect(await guess()).toMatchObject({ status: 401, body: { attemptsLeft } });
    expect(await guess()).toMatchObject({ status: 429, body: { retryAfterSec: 600 } });
    expect(await verify(code())).toMatchObject(lockedOut);
    expect(await resend()).toMatchObject(lockedOut);

    await server.sql(`UPDATE guess_counts SET locked_until = locked_until - interval '10 minutes'`);
    expect((await verify(code())).body.code).toBe('code_expired');
    await resend();
    expect((await guess()).body.attemptsLeft).toBe(4);
  });

  test('gives twenty guesses sent at once five tries in all', async () => {
    const answers = await atOnce(20, (await waitingForCode()).guess);
    expect(tally(answers)).toEqual({ 401: 4, 429: 16 });
    expect(answers.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  });

  test('outlives the account', async () => {
    const account = await signIn(server.url);
    const { guess, resend } = await waitingForCode(account.user.phone);
    await atOnce(5, guess);
    expect((await account.delete('/me')).status).toBe(204);
    expect(await resend()).toMatchObject(lockedOut);
  });
});

describe('behind a proxy', () => {
  const capped = useTestServer({
    settings: { TRUST_PROXY: 'loopback', CODES_PER_ADDRESS_HOUR: '2', CODES_PER_DAY: '5' },
  });
  const sendFrom = async (address: string) =>
    (await apiClient(capped.url).post('/auth/otp/send', { phone: newPhone() }, { 'X-Forwarded-For': address })).body
      .message;

  test('each client network has its own cap, and the server has a total', async () => {
    expect(await sendFrom('192.0.2.1')).toBeUndefined();
    expect(await sendFrom('::ffff:192.0.2.1')).toBeUndefined();
    expect(await sendFrom('198.51.100.7, 192.0.2.1')).toContain('2 codes an hour');
    expect(await sendFrom('2001:db8::1')).toBeUndefined();
    expect(await sendFrom('2001:db8::2')).toBeUndefined();
    expect(await sendFrom('2001:db8::3')).toContain('2 codes an hour');
    expect(await sendFrom('192.0.2.2')).toBeUndefined();
    expect(await sendFrom('192.0.2.3')).toContain('5 codes a day');
  });
});
