import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

/** The header action of every screen that records a health value. */
export function CallButton(): ReactElement {
  const navigation = useRootNavigation();
  return <Button label={t`Call`} icon="phone" isCompact onPress={() => navigation.navigate('WhenToCall')} />;
}
