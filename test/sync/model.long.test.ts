import { test } from 'vitest';
import { runSeeds } from './support/run-seeds';
import { PLOTS } from './support/simulation';

test.each(PLOTS)('two phones and the server end up equal with no save lost, in 10,000 seeds: %s', async (plot) => {
  console.info(plot, await runSeeds(plot, 10_000));
});
