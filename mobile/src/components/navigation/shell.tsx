import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OutOfReach } from '@/components/ui/out-of-reach';
import { useWide } from '@/hooks/use-wide';
import { APP_NAME } from '@/lib/brand';
import { navigationRef } from '@/lib/navigation';
import { colors, DRAWER_WIDTH } from '@/lib/theme';
import { QuickBar } from './quick-bar';
import { ScreenStack } from './screen-stack';
import { ToolMenu } from './tool-menu';

const Drawer = createDrawerNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.action,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.hairline,
  },
};

function Floor(): ReactNode {
  return (
    <>
      <ScreenStack />
      <QuickBar hidden={useWide()} />
    </>
  );
}

function Menu({ pinned }: { pinned: boolean }): ReactNode {
  return (
    <OutOfReach when={useDrawerStatus() === 'closed' && !pinned}>
      <ToolMenu />
    </OutOfReach>
  );
}

export function Shell(): ReactNode {
  const wide = useWide();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME) }}
    >
      <Drawer.Navigator
        drawerContent={() => <Menu pinned={wide} />}
        // A swipe from the edge is the system's way back, so it does not open the drawer.
        screenOptions={{
          headerShown: false,
          drawerType: wide ? 'permanent' : 'front',
          swipeEdgeWidth: 0,
          drawerStyle: { width: DRAWER_WIDTH, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
        }}
      >
        <Drawer.Screen name="Floor" component={Floor} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
