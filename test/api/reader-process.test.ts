import { join } from 'node:path';
import { ReaderProcess } from '@billetwise/backend';
import { afterEach, expect, test, vi } from 'vitest';

const reader = new ReaderProcess({ execArgv: [], script: join(__dirname, 'unruly-reader.js') });
afterEach(() => reader.close());

const ask = (order: string, signal = new AbortController().signal) =>
  reader.read(Buffer.from(order), 'drawing', signal);
const readerPid = async () => Number(((await ask('answer')) as { reason: string }).reason);

test('one process reads image after image', async () => {
  expect(await readerPid()).toBe(await readerPid());
});

test('a reader that spins is killed at the deadline, and replaced', async () => {
  const spinning = await readerPid();
  await expect(ask('spin', AbortSignal.timeout(50))).rejects.toThrow('aborted');
  expect(await readerPid()).not.toBe(spinning);
  await vi.waitFor(() => expect(() => process.kill(spinning, 0)).toThrow('ESRCH'), 30_000);
});

test('a reader that crashes fails its image, and is replaced', async () => {
  await expect(ask('crash')).rejects.toThrow('ended with SIGKILL');
  expect(await readerPid()).toBeGreaterThan(0);
});
