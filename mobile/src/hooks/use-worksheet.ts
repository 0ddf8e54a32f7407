import type { Entries, Outcome, ToolModel } from '@billetwise/core';
import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Worksheet, WorksheetState } from '@/lib/worksheet';

export const WorksheetContext = createContext<Worksheet | undefined>(undefined);

/** The title of the tool that lent this screen its inputs, if one did. */
export const LenderContext = createContext<string | undefined>(undefined);

/** The worksheet of the screen that this is on. It never changes, so this causes no redraw. */
export function useWorksheet<I extends Entries = Entries, O extends Outcome = Outcome>(
  model?: ToolModel<I, O>,
): Worksheet<I, O> {
  const sheet = use(WorksheetContext);
  if (!sheet || (model && sheet.model !== model)) throw new Error(`This belongs on a ${model?.type ?? 'tool'} screen.`);
  return sheet as Worksheet<I, O>;
}

/** Redraws only when the selected value changes. An array or object is compared one level deep. */
export function useWatch<I extends Entries, O extends Outcome, T>(
  sheet: Worksheet<I, O>,
  select: (state: WorksheetState<I, O>) => T,
): T {
  const stable = useShallow(select);
  return useSyncExternalStore(sheet.subscribe, () => stable(sheet.getState()));
}
