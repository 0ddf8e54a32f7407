import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AnalysisJob, SignedIn } from '@billetwise/core';

let lastNumber = randomInt(9_000_000_000, 9_900_000_000);

/** A number that this process has not used. */
export function newPhone() {
  return `+91${++lastNumber}`;
}

export type ApiClient = ReturnType<typeof apiClient>;

export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: RequestInit['body'], headers: Record<string, string> = {}) {
    const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await fetch(url + path, {
      method,
      body,
      headers: { ...authorization, ...headers },
      duplex: 'half',
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }
  const withJson = (method: string) => (path: string, body?: unknown, headers?: Record<string, string>) =>
    send(method, path, JSON.stringify(body), { 'Content-Type': 'application/json', ...headers });

  return {
    send,
    get: (path: string) => send('GET', path),
    post: withJson('POST'),
    put: withJson('PUT'),
    delete: (path: string, headers?: Record<string, string>) => send('DELETE', path, undefined, headers),
    upload(image: Buffer, kind = 'drawing') {
      const form = new FormData();
      form.set('kind', kind);
      form.set('image', new Blob([new Uint8Array(image)], { type: 'image/png' }), 'image.png');
      return send('POST', '/analysis', form);
    },
    async endedJob(id: string): Promise<AnalysisJob> {
      for (; ; await sleep(50)) {
        const { body } = await send('GET', `/analysis/${id}`);
        if (body.status !== 'pending') return body;
      }
    },
  };
}

export type Account = Awaited<ReturnType<typeof signIn>>;

export async function lastCode(url: string, phone: string): Promise<string> {
  return (await apiClient(url).get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).body.code;
}

/** Signs in as a phone does, and gives a client that carries the token. */
export async function signIn(url: string, phone = newPhone(), readCode = (to: string) => lastCode(url, to)) {
  const visitor = apiClient(url);
  const sent = await visitor.post('/auth/otp/send', { phone });
  const { status, body } =
    sent.status === 200 ? await visitor.post('/auth/otp/verify', { phone, code: await readCode(phone) }) : sent;
  if (status !== 200) throw new Error(`Could not sign in: ${body.message}`);
  return { ...(body as SignedIn), ...apiClient(url, body.token) };
}
