import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { useClinicContact, useDialNumber } from '@/src/shared/clinicContact/useClinicContact';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

/** The header action of every screen that records a health value. Without a stored number it opens When to call. */
export function CallButton(): ReactElement {
  const navigation = useRootNavigation();
  const { data, isPending, refetch } = useClinicContact();
  const dialNumber = useDialNumber();

  async function callClinic(): Promise<void> {
    const contact = isPending ? (await refetch()).data : data;
    if (contact) dialNumber(contact.phoneNumber);
    else navigation.navigate('WhenToCall');
  }

  return (
    <Button label={t`Call`} icon="phone" variant="secondary" isCompact onPress={() => void callClinic()} />
  );
}
