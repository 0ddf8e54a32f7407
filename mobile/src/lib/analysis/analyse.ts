import {
  componentResultSchema,
  CONFIDENCE_THRESHOLD,
  drawingResultSchema,
  type AnalysisJob,
  type AnalysisKind,
  type ComponentResult,
  type DrawingResult,
} from '@billetwise/core';
import type { ZodType } from 'zod';
import type { ApiFailure } from '@/lib/api';
import type { Photo } from '@/lib/images/photo';
import type { AnalysisService } from './analysis-service';

const POLL_EVERY_MS = 2000;
const POLL_FOR_MS = 60_000;

export interface ResultOf {
  drawing: DrawingResult;
  component: ComponentResult;
}

const SCHEMAS: { [K in AnalysisKind]: ZodType<ResultOf[K]> } = {
  drawing: drawingResultSchema,
  component: componentResultSchema,
};

/** `unread`: the reader looked and gave nothing to trust. `unanswered`: the same image may do better on another try. */
export interface AnalysisFailure {
  status: 'unread' | 'unanswered' | 'unreachable' | 'refused';
  reason?: string;
}

export type Analysis<R> = { status: 'read'; result: R } | { status: 'cancelled' } | AnalysisFailure;

function failure({ kind, message }: ApiFailure): Analysis<never> {
  return kind === 'cancelled' ? { status: kind } : { status: kind, reason: message };
}

function verdict<K extends AnalysisKind>(kind: K, job: AnalysisJob): Analysis<ResultOf[K]> {
  const reason = job.error ?? undefined;
  if (job.status === 'failed') return { status: 'unanswered', reason };
  const { data: result } = SCHEMAS[kind].safeParse(job.result);
  const trusted = job.status === 'done' && result && result.confidence >= CONFIDENCE_THRESHOLD;
  return trusted ? { status: 'read', result } : { status: 'unread', reason };
}

function poll<K extends AnalysisKind>(
  service: AnalysisService,
  kind: K,
  id: string,
  signal: AbortSignal,
): Promise<Analysis<ResultOf[K]>> {
  return new Promise((resolve) => {
    const checks = new AbortController();
    const finish = (analysis: Analysis<ResultOf[K]>): void => {
      clearInterval(ticks);
      clearTimeout(deadline);
      checks.abort();
      resolve(analysis);
    };
    // A check that is lost or hangs does not end the wait, nor hold up the next: the job goes on at the server.
    const ticks = setInterval(async () => {
      const answer = await service.check(id, checks.signal);
      if (answer.ok && answer.data.status !== 'pending') finish(verdict(kind, answer.data));
      if (!answer.ok && answer.kind === 'refused' && answer.status < 500) finish(failure(answer));
    }, POLL_EVERY_MS);
    const deadline = setTimeout(
      () => finish({ status: 'unanswered', reason: 'No answer came within a minute.' }),
      POLL_FOR_MS,
    );
    signal.addEventListener('abort', () => finish({ status: 'cancelled' }));
  });
}

export async function analyse<K extends AnalysisKind>(
  service: AnalysisService,
  kind: K,
  photo: Photo,
  { signal, onUploaded }: { signal: AbortSignal; onUploaded: () => void },
): Promise<Analysis<ResultOf[K]>> {
  const started = await service.start(kind, photo, signal);
  if (signal.aborted) return { status: 'cancelled' };
  if (!started.ok) return failure(started);
  onUploaded();
  return poll(service, kind, started.data.id, signal);
}
