import type { CalculationFields, MaterialFields } from '@billetwise/core';
import type { SavedStamp } from './list-view';

export { countOf, describeStatus, type SyncReport } from './describe-status';
export { httpRemote } from './http-remote';
export type { ListStore, Opened, SaveResult } from './list-store';
export { copyName } from './lists';
export { RecordStore, type SyncStatus } from './record-store';
export type { RemoteStore } from './remote';
export type { SyncNews } from './send-queue';
export type { KeyValueStorage } from './storage';

export type SavedCalculation = CalculationFields & SavedStamp;
export type SavedMaterial = MaterialFields & SavedStamp;
