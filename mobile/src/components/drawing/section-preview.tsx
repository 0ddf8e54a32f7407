import type { Entries, Outcome, SectionPicture } from '@billetwise/core';
import type { ReactNode } from 'react';
import { SectionViews } from '@/components/section/section-views';
import { useAfterPaint } from '@/hooks/use-after-paint';
import { useWorksheet } from '@/hooks/use-worksheet';

/** The 3D bar and the dimensioned section, once there is one. */
export function SectionPreview(): ReactNode {
  const { outcome, focusedField, withheld } =
    useAfterPaint(useWorksheet<Entries, Outcome & { picture?: SectionPicture }>());
  return outcome.picture && <SectionViews picture={outcome.picture} faint={withheld} litField={focusedField} />;
}
