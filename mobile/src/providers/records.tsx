import type { CalculationFields, MaterialFields } from '@billetwise/core';
import { useNetworkState } from 'expo-network';
import { Fragment, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ListStore, RecordStore, SavedCalculation, SavedMaterial, SyncStatus } from '@/lib/store';
import { useAccount } from './session';

/** Syncs at start, when the connection changes and on return to the foreground. */
function SyncTriggers({ store: { loop } }: { store: RecordStore }): null {
  const { isConnected, isInternetReachable, type } = useNetworkState();

  // The phone's word on its connection only prompts a run: whether the server answers is the test.
  useEffect(() => {
    loop.start();
    return () => loop.stop();
  }, [loop, isConnected, isInternetReachable, type]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && loop.nudge());
    return () => watch.remove();
  }, [loop]);

  return null;
}

/** Shows its children once the phone's copy is read, so that no list is ever empty by mistake. */
export function RecordsProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useRecordStore();
  const [loaded, setLoaded] = useState<{ store: RecordStore; failure?: Error }>();
  // Drafts that move in from an earlier account are read by mounting afresh.
  const earlierAccounts = useSyncStatus((status) => status.earlierAccounts.length);

  useEffect(() => {
    store.load().then(
      () => setLoaded({ store }),
      (cause: unknown) =>
        setLoaded({ store, failure: new Error('This phone’s storage could not be read.', { cause }) }),
    );
  }, [store]);

  if (loaded?.store !== store) return null;
  if (loaded.failure) throw loaded.failure;
  return (
    <>
      <Fragment key={earlierAccounts}>{children}</Fragment>
      <SyncTriggers store={store} />
    </>
  );
}

export function useRecordStore(): RecordStore {
  return useAccount().store;
}

export function useCalculationStore(): ListStore<CalculationFields> {
  return useRecordStore().calculations;
}

export function useMaterialStore(): ListStore<MaterialFields> {
  return useRecordStore().materials;
}

export function useCalculations(): readonly SavedCalculation[] {
  const { subscribe, all } = useCalculationStore();
  return useSyncExternalStore(subscribe, all);
}

export function useMaterials(): readonly SavedMaterial[] {
  const { subscribe, all } = useMaterialStore();
  return useSyncExternalStore(subscribe, all);
}

/** Redraws only when the selected value changes. An object is compared one level deep. */
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useRecordStore().status, useShallow(select));
}
