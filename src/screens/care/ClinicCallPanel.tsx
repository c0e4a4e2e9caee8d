import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { useClinicContact, useDialNumber } from '@/src/shared/clinicContact/useClinicContact';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { SPACING } from '@/src/shared/theme/metrics';

/** The stored number and the button that dials it. Without one, it says whom to call. */
export function ClinicCallPanel(): ReactElement | null {
  const navigation = useRootNavigation();
  const { data: contact, isPending } = useClinicContact();
  const dialNumber = useDialNumber();
  const openEditor = (): void => navigation.navigate('ClinicContact');
  if (isPending) return null;

  if (!contact) {
    return (
      <Card>
        <AppText variant="heading">{t`No number saved yet`}</AppText>
        <AppText>
          {t`Call your midwife, doctor or hospital on the number in your notes. If you cannot reach them, call emergency services.`}
        </AppText>
        <Button label={t`Add your clinic’s number`} icon="phone-plus" onPress={openEditor} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="heading">{contact.name || t`Your clinic`}</AppText>
          <AppText selectable color="textSecondary" style={styles.number}>
            {contact.phoneNumber}
          </AppText>
        </View>
        <IconButton icon="pencil-outline" label={t`Change the number`} onPress={openEditor} />
      </View>
      <Button label={t`Call now`} icon="phone" onPress={() => dialNumber(contact.phoneNumber)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  number: { writingDirection: 'ltr' },
});
