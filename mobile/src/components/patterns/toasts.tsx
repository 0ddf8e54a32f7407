import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { colors, fonts } from '@/lib/theme';
import { KEEP_FOCUS, useKeyTarget } from './fraction-keys';
import { useOpenSheets } from './sheet-host';

/** The quick bar and the fraction keys are each this tall. */
const BAR_HEIGHT = 54;
const GAP = 10;

const STYLES = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

const LOOK = {
  style: { backgroundColor: colors.sheet, borderColor: colors.edge, borderWidth: 1, borderRadius: 6, padding: 12 },
  toastContainerStyle: { maxWidth: 480, alignSelf: 'center' },
  textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  buttonsStyle: { marginTop: -6, marginBottom: -6, marginRight: -6 },
  titleStyle: { flex: 1, color: colors.ink, fontFamily: fonts.sans, fontWeight: 'normal' },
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
  const { top, bottom } = useSafeAreaInsets();
  const keysHeight = useKeyTarget(({ target }) => (target ? BAR_HEIGHT : 0));
  const foot = (useKeyboardHeight() || bottom + BAR_HEIGHT) + keysHeight;
  // A sheet has its buttons at the foot.
  const overSheet = useOpenSheets((count) => count > 0);
  return (
    <View style={STYLES.layer} {...KEEP_FOCUS}>
      <Toaster
        theme="dark"
        position={overSheet ? 'top-center' : 'bottom-center'}
        offset={(overSheet ? top : foot) + GAP}
        duration={3000}
        visibleToasts={2}
        toastOptions={LOOK}
      />
    </View>
  );
}
