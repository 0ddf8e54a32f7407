import { alloyOfMaterial, type Alloy } from '@billetwise/core';
import { useNetworkState } from 'expo-network';
import { createContext, use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import { GradeLibrary, type GradesState } from '@/lib/grades/grade-library';
import { deviceStorage } from '@/lib/store/device-storage';
import { useMaterials } from './records';
import { useApi } from './session';

const RETRY_MS = 30_000;

interface GradesValue extends GradesState {
  /** The user's own materials, then the grades. */
  alloys: readonly Alloy[];
  refresh: () => void;
}

const GradesContext = createContext<GradesValue | null>(null);

function reportUnstored(): void {
  toast.warning('This phone has no room to keep the new grade table for offline use.');
}

export function GradesProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const materials = useMaterials();
  const { isConnected, isInternetReachable } = useNetworkState();
  const [library] = useState(() => new GradeLibrary(deviceStorage, reportUnstored));
  const { status, grades } = useStore(library.state);
  const refresh = useCallback(() => void library.refresh(api), [library, api]);

  useEffect(refresh, [refresh, isConnected, isInternetReachable]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => watch.remove();
  }, [refresh]);

  useEffect(() => {
    const retry = status === 'unavailable' ? setTimeout(refresh, RETRY_MS) : undefined;
    return () => clearTimeout(retry);
  }, [status, refresh]);

  const alloys = useMemo(() => [...materials.map(alloyOfMaterial), ...grades], [materials, grades]);
  const value = useMemo(() => ({ status, grades, alloys, refresh }), [status, grades, alloys, refresh]);
  return <GradesContext value={value}>{children}</GradesContext>;
}

export function useGrades(): GradesValue {
  const value = use(GradesContext);
  if (!value) throw new Error('Grades exist only while a user is signed in.');
  return value;
}
