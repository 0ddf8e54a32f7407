import type { User } from '@billetwise/core';
import type { RecordStore } from '../store';

const EXPORT_VERSION = 1;

/** All that the user has, unsent work included, as JSON. */
export async function exportData({ epoch, features, ...account }: User, store: RecordStore): Promise<string> {
  const data = {
    format: 'billetwise-export',
    version: EXPORT_VERSION,
    exportedAt: new Date().toISOString(),
    account,
    calculations: store.calculations.all(),
    materials: store.materials.all(),
    onThisPhoneOnly: Object.fromEntries(await store.readRest()),
  };
  return JSON.stringify(data, null, 2);
}
