import type { Entries, Outcome } from '@billetwise/core';
import { startTransition, useEffect, useState } from 'react';
import type { Worksheet, WorksheetState } from '@/lib/worksheet';

/**
 * The worksheet's state, one painted frame late. A deferred value can still render before that frame, and building
 * a bar there would hold up the digits.
 */
export function useAfterPaint<I extends Entries, O extends Outcome>(sheet: Worksheet<I, O>): WorksheetState<I, O> {
  const [state, setState] = useState(sheet.getState);
  useEffect(() => {
    let frame = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancel = (): void => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
    const follow = (): void => {
      cancel();
      frame = requestAnimationFrame(() => {
        timer = setTimeout(() => startTransition(() => setState(sheet.getState())));
      });
    };
    follow();
    const unsubscribe = sheet.subscribe(follow);
    return () => {
      unsubscribe();
      cancel();
    };
  }, [sheet]);
  return state;
}
