import type { ApiClient } from './api-client';
import { DIE_12, MULTIPART, pixelBomb } from './samples';

const MEGABYTE = Buffer.alloc(2 ** 20, ' ');
const AS_JSON = { 'Content-Type': 'application/json' };
const AS_FORM = { 'Content-Type': MULTIPART };
const IMAGE_PART = '--b\r\nContent-Disposition: form-data; name="image"; filename="a.png"\r\n\r\n';

/** Sent in chunks, so no header gives its size away. */
async function* gigabyteAfter(head: string) {
  yield Buffer.from(head);
  for (let sent = 0; sent < 1024; sent++) yield MEGABYTE;
}

function refused(name: string, status: number, cause: string, send: (me: ApiClient) => ReturnType<ApiClient['send']>) {
  return { name, status, cause, send };
}

export const oversizedRequests = [
  refused('1 MB of JSON', 413, '256 KB', (me) => me.send('POST', '/calculations', MEGABYTE, AS_JSON)),
  refused('1 GB of JSON', 413, '256 KB', (me) => me.send('POST', '/calculations', gigabyteAfter('{'), AS_JSON)),
  refused('JSON nested 100,000 deep', 400, '32 deep', (me) =>
    me.send('POST', '/calculations', '['.repeat(1e5) + ']'.repeat(1e5), AS_JSON),
  ),
  refused('a name of 200,000 letters', 400, '60 characters', (me) =>
    me.post('/calculations', { ...DIE_12, name: 'x'.repeat(2e5) }),
  ),
  refused('a material with 80,000 bad rows', 400, 'composition', (me) =>
    me.post('/materials', { designation: 'a', density: 8, composition: Array(8e4).fill({}) }),
  ),
  refused('an 11 MB image', 413, '10 MB', (me) => me.upload(Buffer.alloc(11 * MEGABYTE.length))),
  refused('a 1 GB image', 413, '10 MB', (me) => me.send('POST', '/analysis', gigabyteAfter(IMAGE_PART), AS_FORM)),
  refused('a 900-megapixel image', 413, '50 megapixels', async (me) => me.upload(await pixelBomb())),
];
