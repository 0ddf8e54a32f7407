import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/lib/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, tone = 'ink', size = 20 }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={1.75} />
    </View>
  );
});
