import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
/** Calls `onResume` whenever the app returns to the foreground. */
export function useResumeEffect(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleResume();
    });
    return () => subscription.remove();
  }, []);
}
