import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { OutOfReach } from '@/components/ui/out-of-reach';

export const useOpenSheets = create<number>(() => 0);

/** Keeps the screens inside the safe area, and draws sheets over them. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useOpenSheets((count) => count > 0);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <PortalProvider>
      <OutOfReach when={covered}>
        <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
          {children}
        </View>
      </OutOfReach>
    </PortalProvider>
  );
}
