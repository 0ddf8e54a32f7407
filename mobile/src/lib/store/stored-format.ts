import { NEEDS_NEWER_APP } from '@billetwise/core';
import type * as z from 'zod';
import { LIST_NAMES, type ListName } from './lists';

const FORMAT_VERSION = 1;
const DAMAGED = 'It is damaged, or in a form that this version cannot read.';

export function encode(value: unknown): string {
  return JSON.stringify([FORMAT_VERSION, value]);
}

type Decoded<T> = { value: T; reason?: undefined } | { value?: undefined; reason: string };

export function decode<T>(text: string, schema: z.ZodType<T>): Decoded<T> {
  try {
    const [version, value] = JSON.parse(text) as [number, unknown];
    return version > FORMAT_VERSION ? { reason: NEEDS_NEWER_APP } : { value: schema.parse(value) };
  } catch {
    return { reason: DAMAGED };
  }
}

/** The names of the store's keys, within one user's. */
export const NAMES = {
  phone: 'phone',
  epoch: 'epoch',
  cursor: (list: ListName): string => `cursor:${list}`,
  record: (list: ListName, id: string): string => `${list[0]}:${id}`,
  change: (key: string): string => `q:${key}`,
};

export type Slot =
  | { kind: 'record'; list: ListName; id: string }
  | { kind: 'change'; key: string }
  | { kind: 'cursor'; list: ListName }
  | { kind: 'phone' | 'epoch' };

/** Nothing for a name that is not the store's, such as a draft's. */
export function slotNamed(name: string): Slot | undefined {
  if (name === 'phone' || name === 'epoch') return { kind: name };
  const rest = name.slice(2);
  if (name === NAMES.change(rest)) return { kind: 'change', key: rest };
  for (const list of LIST_NAMES) {
    if (name === NAMES.record(list, rest)) return { kind: 'record', list, id: rest };
    if (name === NAMES.cursor(list)) return { kind: 'cursor', list };
  }
  return undefined;
}
