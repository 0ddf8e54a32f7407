import type { CheckNotes } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';

/** Plain strings, so that a row whose words are the same is not drawn again. */
export type Lines = Record<keyof CheckNotes, string>;

export function linesOf({ failures, warnings, extent }: CheckNotes): Lines {
  return { failures: failures.join('\n'), warnings: warnings.join('\n'), extent: extent.join(' · ') };
}

export function CheckLines({ failures, warnings, extent }: Lines): ReactNode {
  return (
    <>
      {failures ? (
        <Text variant="mono" tone="error">
          {failures}
        </Text>
      ) : null}
      {warnings ? (
        <Text variant="small" tone="warning">
          {warnings}
        </Text>
      ) : null}
      {extent ? <Text variant="small">{extent}</Text> : null}
    </>
  );
}
