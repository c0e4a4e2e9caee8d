import { t } from '@lingui/core/macro';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { DialogHost } from '@/src/components/modals/DialogHost';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { StatusView } from '@/src/components/status/StatusView';
import type { IconName } from '@/src/components/text/Icon';
import { NewerDatabaseError } from '@/src/shared/database/migrations';
import { getFailureCause } from '@/src/shared/errors/failureCause';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { RecoveryOptions, type RecoveryDestination } from './RecoveryOptions';

interface RecoveryScreenProps {
  /** Null after a render error. */
  loadError: Error | null;
  onResume: (destination: RecoveryDestination) => Promise<void>;
}

function getStatus(loadError: Error | null): { icon: IconName; title: string; message: string } {
  if (loadError === null) {
    return {
      icon: 'weather-night',
      title: t`Something went wrong`,
      message: t`That screen couldn’t be shown. Nothing has been changed or deleted.`,
    };
  }
  if (loadError instanceof NewerDatabaseError) {
    return {
      icon: 'update',
      title: t`Please update Tenmoon`,
      message: t`Your records were saved by a newer version. They are unchanged, and will open once you update the app.`,
    };
  }
  return {
    icon: 'book-alert-outline',
    title: t`Your records didn’t open`,
    message: formatFailure(t`Nothing has been changed or deleted.`, loadError),
  };
}

/** Replaces the whole app when it cannot start or render. Every state leads to `RecoveryOptions`. */
export function RecoveryScreen({ loadError, onResume }: RecoveryScreenProps): ReactElement {
  const [areOptionsRequested, setAreOptionsRequested] = useState(false);
  const isDamaged = getFailureCause(loadError) === 'damagedDatabase';
  const { icon, title, message } = getStatus(loadError);

  useEffect(() => hideSplashScreen(), []);

  return (
    <DialogHost isActive>
      <SafeAreaView edges={['top']} style={styles.screen}>
        {isDamaged || areOptionsRequested ? (
          <RecoveryOptions
            title={isDamaged ? t`Your records are damaged` : t`Get back in`}
            onResume={onResume}
            onBack={isDamaged ? undefined : () => setAreOptionsRequested(false)}
          />
        ) : (
          <StatusView illustration={<IconMedallion icon={icon} />} title={title} message={message}>
            {!(loadError instanceof NewerDatabaseError) && (
              <Button label={loadError ? t`Retry` : t`Continue`} onPress={() => void onResume('home')} />
            )}
            <Button
              label={t`That doesn’t help`}
              variant="text"
              onPress={() => setAreOptionsRequested(true)}
            />
          </StatusView>
        )}
      </SafeAreaView>
    </DialogHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
