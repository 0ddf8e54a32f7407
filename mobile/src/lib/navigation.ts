import { CommonActions, createNavigationContainerRef, DrawerActions, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { ToolId } from './tools';

export type Routes = Record<ToolId, undefined> & {
  GradeDetail: { id: string };
  GradeCompare: { ids: string[] };
  MaterialForm: { id?: string; copyOf?: string } | undefined;
  /** Another tool's screen, on inputs that the calling tool has lent it. */
  Linked: { type: string; lender: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigationRef = createNavigationContainerRef<Routes>();

/** Opens a screen over this one, or returns to it if it is already open below. */
export function go<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  Keyboard.dismiss();
  navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
}

/** Opens one more screen, even of this one's kind. */
export function push<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  Keyboard.dismiss();
  navigationRef.dispatch(StackActions.push(name, params));
}

export function goBack(): void {
  navigationRef.goBack();
}

/** Shows a tool with only Home behind it, as the drawer and the quick bar do. */
export function switchTo(id: ToolId): void {
  Keyboard.dismiss();
  const open = navigationRef.getRootState()?.routes[0].state?.routes ?? [];
  const routes = [...new Set(['Home', id])].map((name) => ({
    name,
    key: open.find((route) => route.name === name)?.key,
  }));
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  navigationRef.dispatch(DrawerActions.closeDrawer());
}

/** The name of the screen on top. */
export const useScreenName = create<string>(() => 'Home');
