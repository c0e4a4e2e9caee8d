import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { IconMedallion } from '@/src/components/illustrations/IconMedallion';
import { LoadErrorView } from '@/src/components/sections/LoadErrorView';
import { StatusView } from '@/src/components/sections/StatusView';
import { NewerDatabaseError } from '@/src/shared/storage/migrations';

interface LaunchScreenProps {
  /** Null while the database is opening, during which the splash screen stays. */
  error: Error | null;
  onRetry: () => void;
}

export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement | null {
  useEffect(() => {
    if (error) hideSplashScreen();
  }, [error]);

  if (!error) return null;
  if (!(error instanceof NewerDatabaseError)) return <LoadErrorView onRetry={onRetry} />;
  return (
    <StatusView
      illustration={<IconMedallion icon="update" />}
      title="Please update Tenmoon"
      message="Your records were saved by a newer version. They are safe and unchanged, and will open once you update the app."
    />
  );
}
