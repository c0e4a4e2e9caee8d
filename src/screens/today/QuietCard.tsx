import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { AppText } from '@/src/components/text/AppText';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

/** Replaces the countdown after a loss, and for an earlier pregnancy without an outcome. */
export function QuietCard(): ReactElement {
  const isLoss = usePregnancyPolicy().state === 'loss';

  return (
    <Card style={styles.card}>
      <IconMedallion icon={isLoss ? 'moon-waning-crescent' : 'book-outline'} />
      <AppText role="heading" variant="title" align="center">
        {isLoss ? t`Take your time` : t`An earlier pregnancy`}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t`Tenmoon has stopped counting. Everything you saved is still here, just as you left it.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
});
