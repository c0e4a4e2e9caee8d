import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IconMedallion } from '@/src/components/illustrations/IconMedallion';
import { StatusView } from '@/src/components/sections/StatusView';

interface RecoveryScreenProps {
  onContinue: () => void;
}

export function RecoveryScreen({ onContinue }: RecoveryScreenProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <StatusView
      illustration={<IconMedallion icon="weather-night" />}
      title="Something went wrong"
      message="That screen couldn’t be shown. Your entries, photos and weights are safe on this phone."
    >
      <Button label="Continue" onPress={onContinue} />
    </StatusView>
  );
}
