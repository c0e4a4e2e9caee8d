import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost } from '@/src/components/modals/DialogHost';
import { ToastHost } from '@/src/components/modals/ToastHost';
import { useLanguage } from '@/src/shared/settings/useLanguage';
import { useToastStore } from '@/src/shared/stores/toastStore';

interface ScreenFrameProps {
  /** The tab bar draws the toast itself, above its tabs. */
  hasTabBar: boolean;
  children: ReactNode;
}

/** Wraps each route. The focused one draws the toast and the dialog, since iOS draws a modal above the root view. */
export function ScreenFrame({ hasTabBar, children }: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const hasToastHost = isFocused && !hasTabBar;
  const isToastShown = useToastStore((state) => hasToastHost && state.toast !== null);

  // The React Compiler keeps translated text, so a new language mounts the screen again.
  return (
    <DialogHost key={language} isActive={isFocused}>
      {/* A toast lies between the screen and the home bar. */}
      <SafeAreaInsetsContext value={isToastShown ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasToastHost && <ToastHost bottomInset={insets.bottom} />}
    </DialogHost>
  );
}
