import { CONFIDENCE_THRESHOLD, rectangleRing, type AnalysisJob, type DrawingResult } from '@billetwise/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { ApiResult } from '@/lib/api';
import { analyse } from './analyse';
import type { AnalysisService } from './analysis-service';

const photo = { uri: 'file:///a.jpg', width: 100, height: 100, mimeType: 'image/jpeg' };
const result: DrawingResult = {
  unit: 'mm',
  outline: rectangleRing(20, 10),
  holes: [],
  sizes: [],
  confidence: CONFIDENCE_THRESHOLD,
  image: { widthPx: 100, heightPx: 100 },
  toImage: [1, 0, 0, -1, 50, 50],
};
const lost = { ok: false, kind: 'unreachable', message: 'No signal.' } as const;
const job = (fields: Partial<AnalysisJob> = {}): ApiResult<AnalysisJob> => ({
  ok: true,
  data: { id: 'a', kind: 'drawing', status: 'pending', result: null, error: null, ...fields },
});

function begin(answers: (ApiResult<AnalysisJob> | Promise<never>)[], started = job()) {
  const check = vi.fn<AnalysisService['check']>(async () => answers.shift() ?? job());
  const cancel = new AbortController();
  const ended = vi.fn();
  void analyse({ start: async () => started, check }, 'drawing', photo, {
    signal: cancel.signal,
    onUploaded() {},
  }).then(ended);
  return { check, cancel, ended };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  expect(vi.getTimerCount()).toBe(0);
  vi.useRealTimers();
});

test('asks every 2 s, through lost and hanging checks, until the job is done', async () => {
  const { check, ended } = begin([job(), lost, new Promise<never>(() => {}), job({ status: 'done', result })]);
  await vi.advanceTimersByTimeAsync(7999);
  expect([check.mock.calls.length, ended.mock.calls]).toEqual([3, []]);
  await vi.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith({ status: 'read', result });
});

test('gives up after 60 s', async () => {
  const { ended } = begin([]);
  await vi.advanceTimersByTimeAsync(59_999);
  expect(ended).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith({ status: 'unanswered', reason: expect.stringContaining('minute') });
});

test.each([
  ['a rejected image', job({ status: 'rejected', error: 'No drawing.' }), 'unread'],
  ['low confidence', job({ status: 'done', result: { ...result, confidence: CONFIDENCE_THRESHOLD - 0.01 } }), 'unread'],
  ['a job with no result', job({ status: 'done' }), 'unread'],
  ['a failed job', job({ status: 'failed' }), 'unanswered'],
  [
    'a job that is gone',
    { ok: false, kind: 'refused', status: 404, code: 'not_found', message: 'Gone.' } as const,
    'refused',
  ],
])('%s gives no result', async (_, answer, status) => {
  const { ended } = begin([answer]);
  await vi.advanceTimersByTimeAsync(2000);
  expect(ended.mock.calls).toMatchObject([[{ status }]]);
});

test('an upload that does not arrive is not waited for', async () => {
  const { ended } = begin([], lost);
  await vi.advanceTimersByTimeAsync(0);
  expect(ended).toHaveBeenCalledWith({ status: 'unreachable', reason: 'No signal.' });
});

test('Cancel stops the asking', async () => {
  const { check, cancel, ended } = begin([]);
  await vi.advanceTimersByTimeAsync(3000);
  cancel.abort();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([check.mock.calls.length, ended.mock.calls]).toEqual([1, [[{ status: 'cancelled' }]]]);
});
