import type { SectionPicture } from '@billetwise/core';
import { colors } from '@/lib/theme';

export function metalColour({ metal = 'brass' }: SectionPicture): string {
  return colors[metal];
}
