import { randomUUID } from 'node:crypto';
import { analysisJobSchema, LIMITS } from '@billetwise/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { fixedReader } from '../../dev/fixed-reader';
import { signIn, type Account } from '../support/api-client';
import { atOnce, tally } from '../support/many';
import { blankImage, drawingJpeg, pixelBomb } from '../support/samples';
import { useTestServer } from '../support/use-test-server';

const read = vi.fn(fixedReader.read);
const server = useTestServer({ reader: { read }, settings: { LOG_LEVEL: 'silent' } });
let me: Account;
beforeEach(async () => void (me = await signIn(server.url)));

const blankPng = () => blankImage().png().toBuffer();
const paddedTo = async (bytes: number) => Buffer.concat([await blankPng()], bytes);
const analyse = async (image: Buffer, kind?: string) => me.endedJob((await me.upload(image, kind)).body.id);
const storedImages = async () => server.sql('SELECT image FROM analyses WHERE owner_id = $1', [me.user.id]);

test('a job gives its owner the result, and its image is erased', async () => {
  const started = await me.upload(await drawingJpeg());
  expect(started).toMatchObject({ status: 202, body: { status: 'pending' } });
  const job = analysisJobSchema.parse(await me.endedJob(started.body.id));
  expect(job).toMatchObject({ status: 'done', error: null, result: { unit: 'mm', holes: [] } });
  expect(await storedImages()).toEqual([{ image: null }]);

  const other = await signIn(server.url);
  for (const id of [job.id, randomUUID(), 'x']) expect((await other.get(`/analysis/${id}`)).status).toBe(404);
});

test('a job is rejected with the reader’s reason, or fails with it, and the next is read', async () => {
  expect(await analyse(await blankPng())).toMatchObject({
    status: 'rejected',
    result: null,
    error: 'The image is blank.',
  });
  read.mockRejectedValueOnce(new Error('Out of memory'));
  expect(await analyse(await drawingJpeg())).toMatchObject({ status: 'failed', error: 'The image could not be read.' });
  expect(await analyse(await drawingJpeg(), 'component')).toMatchObject({ result: { stockShape: 'round' } });
});

/** The thumbnail in a camera's JPEG has an end marker of its own. */
async function cutOffCameraJpeg() {
  const [photo, thumbnail] = [await drawingJpeg(), await blankImage().jpeg().toBuffer()];
  const segment = Buffer.from([0xff, 0xe1, 0, 0]);
  segment.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([photo.subarray(0, 2), segment, thumbnail, photo.subarray(2, photo.length / 2)]);
}

test.each([
  ['a cut-off JPEG', cutOffCameraJpeg, 400, 'cut off'],
  ['a cut-off PNG', async () => (await blankPng()).subarray(0, -30), 400, 'cut off'],
  ['a PDF named .png', () => Buffer.from('%PDF-1.7\n%%EOF'), 400, 'JPEG or a PNG'],
  ['an SVG named .png', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 400, 'JPEG or a PNG'],
  ['an empty file', () => Buffer.alloc(0), 400, 'empty'],
  ['one byte over 10 MB', () => paddedTo(LIMITS.imageBytes + 1), 413, '10 MB'],
  ['11 MB', () => paddedTo(11 * 2 ** 20), 413, '10 MB'],
  ['a pixel bomb', () => pixelBomb(), 413, '50 megapixels'],
])('%s is refused, and leaves the server well', async (_, image, status, cause) => {
  expect(await me.upload(await image())).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  expect(await storedImages()).toEqual([]);
  expect((await me.get('/health')).status).toBe(200);
});

test('exactly 10 MB is taken', async () => {
  expect((await analyse(await paddedTo(LIMITS.imageBytes))).status).toBe('rejected');
});

test('a form without its kind or file, or a cut-off one, is refused', async () => {
  const multipart = { 'Content-Type': 'multipart/form-data; boundary=b' };
  const kindOnly = '--b\r\nContent-Disposition: form-data; name="kind"\r\n\r\ndrawing\r\n--b--\r\n';
  const cutOff = '--b\r\nContent-Disposition: form-data; name="image"; filename="a.png"\r\n\r\nabc';
  expect((await me.upload(await blankPng(), 'landscape')).body.message).toMatch(/^kind: /);
  expect((await me.send('POST', '/analysis', kindOnly, multipart)).body.message).toBe('image: must be a file');
  expect((await me.send('POST', '/analysis', cutOff, multipart)).body.message).toContain('whole multipart form');
  expect((await me.post('/analysis', { kind: 'drawing' })).body.message).toContain('whole multipart form');
});

test('an account may have three jobs pending', async () => {
  let resume = () => {};
  const paused = new Promise<void>((resolve) => (resume = resolve));
  read.mockImplementationOnce((...job) => paused.then(() => fixedReader.read(...job)));
  const image = await blankPng();
  const answers = await atOnce(6, () => me.upload(image));
  resume();
  expect(tally(answers)).toEqual({ 202: 3, 429: 3 });
  await me.endedJob(answers.find(({ status }) => status === 202)!.body.id);
  expect((await me.upload(image)).status).toBe(202);
});

test('an account may have 200 jobs a day', async () => {
  await server.sql(
    `INSERT INTO analyses (id, owner_id, kind, status) SELECT gen_random_uuid(), $1, 'drawing', 'done' FROM generate_series(1, 199)`,
    [me.user.id],
  );
  expect((await me.upload(await blankPng())).status).toBe(202);
  const { status, body } = await me.upload(await blankPng());
  expect([status, body.message]).toEqual([429, expect.stringContaining('200')]);
  expect(body.retryAfterSec).toBeGreaterThan(86_000);
});
