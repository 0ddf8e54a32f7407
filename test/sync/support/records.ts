import type { CalculationFields } from '@billetwise/core';
import type { ApiResult } from '../../../mobile/src/lib/api';
import type { RemoteStore, SaveResult } from '../../../mobile/src/lib/store';
import type { ListName } from '../../../mobile/src/lib/store/lists';
import type { ServerRecord } from '../../../mobile/src/lib/store/remote';

export function calculation(name: string, diameter = '50'): CalculationFields {
  const inputs = { unit: 'mm', rawEntries: { diameter, density: '8.5' } };
  return { name, type: 'section', inputs, results: { kgPerM: 16.69 }, materialRef: null, favourite: false };
}

/** The content of `calculation`, without its labels. */
export function sized(diameter: string) {
  const { name, favourite, ...content } = calculation('', diameter);
  return content;
}

export async function saved(saving: Promise<SaveResult>) {
  const result = await saving;
  if (!result.ok) throw new Error(result.message);
  return result.opened;
}

export function dataOf<T>(answer: ApiResult<T>) {
  if (!answer.ok) throw new Error(answer.message);
  return answer.data;
}

export async function allOn(remote: RemoteStore, list: ListName = 'calculations', since = 0): Promise<ServerRecord[]> {
  const { items, cursor, hasMore } = dataOf(await remote.changesSince(list, since));
  return hasMore ? [...items, ...(await allOn(remote, list, cursor))] : items;
}

/** "Die 12 = 50" for each calculation, in the order of the alphabet. */
export function lines(calculations: readonly Record<string, unknown>[]) {
  return calculations
    .map(({ name, inputs }) => `${name} = ${(inputs as { rawEntries: { diameter: string } }).rawEntries.diameter}`)
    .sort();
}

type Call = () => Promise<ApiResult<unknown>>;

/** Puts `between` in the way of every call to a store. */
export function intercept(remote: RemoteStore, between: (call: Call, method: string) => ReturnType<Call>) {
  const methods = Object.entries(remote).map(([name, method]) => [
    name,
    (...args: unknown[]) => between(() => method(...args), name),
  ]);
  return Object.fromEntries(methods) as RemoteStore;
}
