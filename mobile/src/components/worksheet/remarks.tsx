import { formatList } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/patterns/notice';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** The worksheet's warnings, and what its remaining results wait for. `remedy` offers what to do about a warning. */
export function Remarks({ remedy }: { remedy?: (warning: string) => ReactNode }): ReactNode {
  const sheet = useWorksheet();
  const warnings = useWatch(sheet, ({ outcome }) => outcome.warnings);
  const needed = useWatch(sheet, ({ outcome }) => (outcome.figures.length > 0 ? formatList(outcome.needed) : ''));
  return (
    <>
      {warnings.map((warning, place) => (
        <Notice key={place} tone="warning" text={warning}>
          {remedy?.(warning)}
        </Notice>
      ))}
      {needed ? <Notice text={`For more results, enter ${needed}.`} /> : null}
    </>
  );
}
