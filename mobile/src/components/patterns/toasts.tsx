import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { colors, fonts } from '@/lib/theme';

/** Clears the quick bar or, while typing, the fraction keys. */
const ABOVE_BAR = 64;

const LOOK = {
  style: { backgroundColor: colors.sheet, borderColor: colors.edge, borderWidth: 1, borderRadius: 6, padding: 12 },
  toastContainerStyle: { maxWidth: 480, alignSelf: 'center' },
  titleStyle: { color: colors.ink, fontFamily: fonts.sans, fontWeight: 'normal' },
  descriptionStyle: { color: colors.quiet, fontFamily: fonts.sans },
  actionButtonStyle: {
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: 4,
    borderColor: colors.edge,
    backgroundColor: colors.pressed,
  },
  actionButtonTextStyle: { color: colors.action, fontFamily: fonts.strong, fontWeight: 'normal' },
} as const;

export function Toasts(): ReactNode {
  const offset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + ABOVE_BAR;
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={offset}
      duration={3000}
      visibleToasts={2}
      toastOptions={LOOK}
    />
  );
}
