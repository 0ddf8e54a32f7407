import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, type ErrorCode } from '@billetwise/core';
import fc from 'fast-check';
import { newPhone, type Account } from '../../support/api-client';
import { blankImage, DIE_12 } from '../../support/samples';
import { badRequests, type OpenApi } from './bad-requests';

/** Sends bad input to every route that the server describes. A fault is any answer but a success or a clear 4xx. */
export async function sendBadInput(signIn: () => Promise<Account>, requestsPerRoute: number) {
  const api: OpenApi = (await (await signIn()).get('/docs-json')).body;
  const images = await Promise.all([blankImage(8).png().toBuffer(), blankImage(8).jpeg().toBuffer()]);
  const known = { id: randomUUID(), images, words: ['Cu', 'Zn', '123456', newPhone()] };

  async function stockedAccount() {
    const account = await signIn();
    await account.post('/calculations', { ...DIE_12, id: known.id });
    await account.post('/materials', { designation: 'Shop brass', density: 8.4, id: known.id });
    return account;
  }

  const answers: { status: number }[] = [];
  const faults: object[] = [];
  let account = await stockedAccount();
  for (const [path, operations] of Object.entries(api.paths)) {
    for (const method of Object.keys(operations)) {
      for (const request of fc.sample(badRequests(path, method, api, known), { seed: 8, numRuns: requestsPerRoute })) {
        const { status, body } = await account.send(method.toUpperCase(), request.url, request.body, request.headers);
        answers.push({ status });
        const isClear =
          status < 300 || (status < 500 && ERROR_STATUS[body.code as ErrorCode] === status && body.message);
        if (!isClear)
          faults.push({ method, ...request, body: String(Buffer.from(request.body ?? [])), status, answer: body });
        if (status === 204) account = await stockedAccount();
      }
    }
  }
  return { answers, faults };
}
