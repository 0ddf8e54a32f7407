import { DrawerActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWide } from '@/hooks/use-wide';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

function WayOut(): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const wide = useWide();
  // Home, and the tool opened from it, are the top level.
  const nested = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key) > 1);
  if (nested) return <IconButton label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />;
  if (wide) return <View className="w-2" />;
  const openMenu = (): void => {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  return <IconButton label="Menu" icon={Menu} onPress={openMenu} />;
}

export function TitleBar({ title, subtitle, actions }: TitleBarProps): ReactNode {
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-end border-b border-hairline py-1 pl-1 pr-2">
      <WayOut />
      <View className="grow px-1" style={{ flexBasis: useTextWidth(100) }}>
        <Text role="heading" aria-level={1} variant={subtitle ? 'strong' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center">
        <SyncIndicator />
        {actions}
      </View>
    </View>
  );
}
