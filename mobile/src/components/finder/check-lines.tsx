import type { CheckNotes } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';

/** Plain strings, so that a row whose words are the same is not drawn again. */
export type Lines = Record<'failures' | 'warnings' | 'remarks', string>;

export function linesOf({ failures, warnings, extent, cautions }: CheckNotes): Lines {
  return {
    failures: failures.join('\n'),
    warnings: warnings.join('\n'),
    remarks: [extent.join(' · '), ...cautions].join('\n').trim(),
  };
}

export function CheckLines({ failures, warnings, remarks }: Lines): ReactNode {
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
      {remarks ? <Text variant="small">{remarks}</Text> : null}
    </>
  );
}
