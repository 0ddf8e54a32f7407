import type { CalculationFields, MaterialFields } from '@billetwise/core';
import type { SavedStamp } from './list-view';

export { describeStatus, type SyncReport } from './describe-status';
export { httpRemote } from './http-remote';
export type { ListStore } from './list-store';
export type { Opened, SaveResult } from './opened';
export { copyName } from './lists';
export { RecordStore, type SyncStatus } from './record-store';
export type { RemoteStore } from './remote';
export type { SyncNews } from './news';
export type { KeyValueStorage } from './storage';

export type SavedCalculation = CalculationFields & SavedStamp;
export type SavedMaterial = MaterialFields & SavedStamp;
