import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost } from '@/src/components/modals/DialogHost';
import { ToastHost } from '@/src/components/modals/ToastHost';

interface ScreenFrameProps {
  /** The tab bar draws the toast itself, above its tabs. */
  hasTabBar: boolean;
  children: ReactNode;
}

/** Wraps each route. The focused one draws the toast and the dialog, since iOS draws a modal above the root view. */
export function ScreenFrame({ hasTabBar, children }: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <DialogHost isActive={isFocused}>
      {children}
      {isFocused && !hasTabBar && <ToastHost bottomInset={insets.bottom} />}
    </DialogHost>
  );
}
