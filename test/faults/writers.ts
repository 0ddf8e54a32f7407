import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { queryOnce } from '../../dev/database';
import { apiClient } from '../support/api-client';
import { atOnce } from '../support/many';
import { DIE_12 } from '../support/samples';
import type { ProductionServer } from '../support/server-process';

const CLIENTS = 50;

/**
 * Clients that save, edit and delete without pause, and repeat a change under its key until it is acknowledged.
 * They send no id or base revision, so only the receipts stand between a repeat and a double.
 */
export async function startWriters(server: () => ProductionServer) {
  const counts = { acknowledged: 0, repeated: 0 };
  const held = new Map<string, string | null>();
  let writing = true;
  let pauseMs = 0;
  let testEnded = false;
  onTestFinished(() => void (testEnded = true));

  async function change(token: string, method: string, path: string, fields?: object) {
    const headers = { 'Idempotency-Key': randomUUID(), 'Content-Type': 'application/json' };
    for (; !testEnded; counts.repeated++) {
      const answer = await apiClient(server().url, token)
        .send(method, path, JSON.stringify(fields), headers)
        .catch(() => undefined);
      if (answer && answer.status !== 503) {
        expect(answer.status, answer.body?.message).toBeLessThan(300);
        counts.acknowledged++;
        return answer.body;
      }
      await sleep(200);
    }
    return {};
  }

  async function keepWriting({ token }: { token: string }) {
    for (let round = 0; writing && !testEnded; round++) {
      const { id } = await change(token, 'POST', '/calculations', DIE_12);
      const name = round % 3 === 0 ? null : `Edited ${round}`;
      await change(token, name ? 'PUT' : 'DELETE', `/calculations/${id}`, name ? { name } : undefined);
      held.set(id, name);
      await sleep(pauseMs);
    }
  }

  const finished = Promise.all((await atOnce(CLIENTS, () => server().signIn())).map(keepWriting));
  const stop = () => ((writing = false), finished);
  return {
    counts,
    stop,
    /** Flat out, they leave a reader too little of a small machine to finish in its 30 seconds. */
    easeOff: () => void (pauseMs = 1000),
    async makeProgress() {
      const goal = counts.acknowledged + 10 * CLIENTS;
      await Promise.race([finished, vi.waitUntil(() => counts.acknowledged >= goal, 120_000)]);
    },
    async expectNoneLostOrDoubled(databaseUrl: string) {
      await stop();
      const rows = await queryOnce(databaseUrl, `SELECT id, fields->>'name' AS name FROM calculations`);
      expect(Object.fromEntries(rows.map(({ id, name }) => [id, name]))).toEqual(Object.fromEntries(held));
      const applied = await queryOnce(databaseUrl, 'SELECT sum(revision)::int AS changes FROM users');
      expect(applied).toEqual([{ changes: counts.acknowledged }]);
      console.log(counts);
    },
  };
}
