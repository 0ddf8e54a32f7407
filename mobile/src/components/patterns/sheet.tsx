import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { InSheetContext } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useBackKey } from '@/hooks/use-back-key';
import { WorksheetContext } from '@/hooks/use-worksheet';
import { FractionKeys } from './fraction-keys';
import { useOpenSheets } from './sheet-host';

const WIDEST = 560;
const TALL = ['88%'];
const SLIDE = { duration: 180 };

interface Props {
  title: string;
  onClose: () => void;
  /** Most of the screen's height and no padding, for a `SheetList`. Otherwise it fits its content. */
  tall?: boolean;
  children: ReactNode;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-panel border border-b-0 border-hairline bg-sheet" />;
}

function Grip(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-9 rounded-full bg-edge" />
    </View>
  );
}

function SheetFrame({ title, onClose, tall, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const heading = (
    <View className="flex-row items-center pl-4 pr-1">
      <Text variant="heading" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      <IconButton label="Close" icon={X} tone="quiet" onPress={onClose} />
    </View>
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 web:overflow-clip"
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-page/80" />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={onClose}
        animationConfigs={SLIDE}
        topInset={insets.top + 8}
        keyboardBehavior={tall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Grip}
        containerStyle={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
      >
        {tall ? (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            {heading}
            {children}
            <FractionKeys />
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            {heading}
            <FractionKeys />
            <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function OpenSheet(props: Props): ReactNode {
  useBackKey(props.onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, []);
  return (
    <Portal>
      <WorksheetContext value={use(WorksheetContext)}>
        <InSheetContext value>
          <SheetFrame {...props} />
        </InSheetContext>
      </WorksheetContext>
    </Portal>
  );
}

/** Its children mount when it opens. Text typed in it belongs in their state, as props reach them a render late. */
export function Sheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  return open ? <OpenSheet {...props} /> : null;
}
