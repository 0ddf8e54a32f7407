import { expect, test } from 'vitest';
import { tally } from '../../support/many';
import { startPlant } from '../../support/plant';
import { sendBadInput } from './send-bad-input';

test('of 20,000 awkward requests, over half are refused and none gets a 500', async ({ onTestFinished }) => {
  const plant = await startPlant({ RUN_READER: 'false' });
  onTestFinished(plant.close);
  const { answers, faults } = await sendBadInput(plant.server.signIn, 1000);
  console.log(tally(answers));
  expect(faults).toEqual([]);
  expect(answers.filter(({ status }) => status >= 400).length).toBeGreaterThan(10_000);
});
