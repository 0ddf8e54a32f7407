import { drawingModel, VERIFY_READING } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/patterns/notice';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** The reason for having no scale stays after a size is typed: it may also be a reason to doubt the outline. */
export function ReadingBanner(): ReactNode {
  const reading = useWatch(useWorksheet(drawingModel), ({ inputs }) => inputs.reading);
  if (!reading) return null;
  return (
    <Notice tone="warning" text={VERIFY_READING}>
      {reading.scaleWithheld ? (
        <Text>{reading.scaleWithheld} The scale is set by one size that you type under the image.</Text>
      ) : null}
    </Notice>
  );
}
