import { solve, type Constraint } from 'yalps';
import { sum } from '../numbers';

export interface Column {
  /** Never negative, which lets the solver start from a basis that is already cheapest. */
  cost: number;
  least: number;
  most: number;
}

/** Holds when the sum of each weight times its column's amount is at most `most`. */
export interface Rule {
  weights: number[];
  most: number;
}

export interface Programme {
  columns: Column[];
  rules: Rule[];
  /** About what the amounts add up to. */
  size: number;
}

export function dot(weights: readonly number[], amounts: readonly number[]): number {
  return sum(weights.map((weight, column) => weight * amounts[column]));
}

const COST = -1;
/** The solver's tolerance is absolute, so it sees every programme at this one size. */
const SOLVED_SIZE = 100;

function solveWithCaps({ columns, rules, size }: Programme, capped: Set<number>): number[] | undefined {
  const scale = SOLVED_SIZE / size;
  const least = columns.map((column) => column.least);
  const constraints = rules.map(({ weights, most }, row): [number, Constraint] => [
    row,
    { max: (most - dot(weights, least)) * scale },
  ]);
  const variables = columns.map(({ cost, most }, column): [number, [number, number][]] => {
    const weights = rules.map((rule, row): [number, number] => [row, rule.weights[column]]);
    if (capped.has(column)) {
      weights.push([constraints.length, 1]);
      constraints.push([constraints.length, { max: (most - least[column]) * scale }]);
    }
    return [column, [...weights, [COST, cost]]];
  });

  const solution = solve({ direction: 'minimize', objective: COST, constraints, variables }, { precision: 1e-9 });
  if (solution.status !== 'optimal') return undefined;
  const aboveLeast = new Map(solution.variables);
  return least.map((amount, column) => amount + (aboveLeast.get(column) ?? 0) / scale);
}

/**
 * The cheapest amounts that keep every rule, or nothing. It pauses before each call of the solver, so that a caller can
 * let a keystroke through.
 */
export function* cheapestAmounts(programme: Programme): Generator<void, number[] | undefined> {
  // The solver has no bounds on a variable, so each `most` costs a row of its dense table. Few of them ever bind:
  // a cap is added only once an answer breaks it.
  const capped = new Set<number>();
  for (;;) {
    yield;
    const amounts = solveWithCaps(programme, capped);
    const known = capped.size;
    amounts?.forEach((amount, column) => amount > programme.columns[column].most && capped.add(column));
    if (capped.size === known) return amounts;
  }
}
