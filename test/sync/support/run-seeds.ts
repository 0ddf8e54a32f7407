import { expect } from 'vitest';
import { Simulation, type PLOTS } from './simulation';

const MUST_OCCUR = [
  'create',
  'edit',
  'star',
  'delete',
  'lost request',
  'lost reply',
  'repeat',
  '401',
  '500',
  'killed between writes',
];

/** Runs seeds 1 to `count`, and gives how often each action and fault occurred. */
export async function runSeeds(plot: (typeof PLOTS)[number], count: number) {
  const tally: Record<string, number> = {};
  for (let seed = 1; seed <= count; seed++) {
    await new Simulation(seed, plot, tally).run().catch((error: Error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
  }
  for (const event of MUST_OCCUR) expect(tally[event], event).toBeGreaterThan(count);
  return tally;
}
