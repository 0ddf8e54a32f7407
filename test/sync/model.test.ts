import { expect, test } from 'vitest';
import { runSeeds } from './support/run-seeds';
import { PLOTS } from './support/simulation';

test.each(PLOTS)('two phones and the server end up equal with no save lost, in 200 seeds: %s', async (plot) => {
  const tally = await runSeeds(plot, 200);
  expect('conflict copy' in tally).toBe(plot !== 'one writer');
});
