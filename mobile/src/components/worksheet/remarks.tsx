import { formatList } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/patterns/notice';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

interface Props {
  /** Offers what to do about a warning. */
  remedy?: (warning: string) => ReactNode;
}

export function Warnings({ remedy }: Props): ReactNode {
  return useWatch(useWorksheet(), ({ outcome }) => outcome.warnings).map((warning, place) => (
    <Notice key={place} tone="warning" text={warning}>
      {remedy?.(warning)}
    </Notice>
  ));
}

/** What the remaining results wait for, once there are some. */
export function MoreNeeded(): ReactNode {
  const needed = useWatch(useWorksheet(), ({ outcome }) =>
    outcome.figures.length > 0 ? formatList(outcome.needed) : '',
  );
  return needed ? <Notice text={`For more results, enter ${needed}.`} /> : null;
}

export function Remarks({ remedy }: Props): ReactNode {
  return (
    <>
      <Warnings remedy={remedy} />
      <MoreNeeded />
    </>
  );
}
