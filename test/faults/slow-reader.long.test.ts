import { once } from 'node:events';
import { expect, test } from 'vitest';
import { signIn } from '../support/api-client';
import { drawingJpeg } from '../support/samples';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer({
  reader: { read: (_image, _kind, signal) => once(signal, 'abort').then(() => Promise.reject(signal.reason)) },
  settings: { LOG_LEVEL: 'silent' },
});

test('a job fails after 30 seconds of work, names the limit, and loses its image', async () => {
  const me = await signIn(server.url);
  const { body } = await me.upload(await drawingJpeg());
  expect(await me.endedJob(body.id)).toMatchObject({ status: 'failed', error: expect.stringContaining('30 seconds') });
  expect(await server.sql('SELECT image FROM analyses')).toEqual([{ image: null }]);
});
