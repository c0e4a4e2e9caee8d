import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParams } from '@/src/shared/navigation/routeParams';

export const RootStack = createNativeStackNavigator<RootStackParams>();

/** For a route that renders `Sheet`. Leave it with `replace`: iOS would show a pushed screen as a modal. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
};
