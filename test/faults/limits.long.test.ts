import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@billetwise/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Account } from '../support/api-client';
import { atOnce, tally } from '../support/many';
import { oversizedRequests } from '../support/oversized';
import { startPlant, type Plant } from '../support/plant';
import { DIE_12 } from '../support/samples';

const HEAP_CAP_MB = 160;
const RESIDENT_GROWTH_MB = 250;

let plant: Plant;
let me: Account;
let restingMb: number;

beforeAll(async () => {
  plant = await startPlant({ RUN_READER: 'false', NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` });
  me = await plant.server.signIn();
  restingMb = await plant.server.residentMb();
});
afterAll(() => plant?.close());

test.each(oversizedRequests)(
  '$name is refused, eight at once, under a cap on memory',
  async ({ send, status, cause }) => {
    const refusals = atOnce(8, () => send(me));
    do expect(await plant.server.residentMb()).toBeLessThan(restingMb + RESIDENT_GROWTH_MB);
    while (!(await Promise.race([refusals, sleep(20)])));
    for (const refusal of await refusals)
      expect(refusal).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
    expect(
      await plant.sql('SELECT id FROM calculations UNION SELECT id FROM materials UNION SELECT id FROM analyses'),
    ).toEqual([]);
  },
);

test.each([
  ['calculations', DIE_12],
  ['materials', { designation: 'Shop brass', density: 8.4 }],
] as const)('an account takes exactly its limit of %s from 50 clients', async (list, fields) => {
  const answers: { status: number }[] = [];
  await atOnce(50, async () => {
    for (let sent = 0; sent <= LIMITS[list] / 50; sent++) answers.push(await me.post(`/${list}`, fields));
  });
  expect(tally(answers)).toEqual({ 201: LIMITS[list], 422: 50 });
  expect(await plant.sql(`SELECT count(DISTINCT revision)::int FROM ${list}`)).toEqual([{ count: LIMITS[list] }]);
});
