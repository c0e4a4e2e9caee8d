import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack` while the screen is focused. Null leaves the button to the navigator. */
export function useBackButton(onBack: (() => void) | null): void {
  const isActive = useIsFocused() && onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
