import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import type { WarningSignGroup } from '@/src/shared/clinicContact/warningSigns';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface WarningSignCardProps {
  group: WarningSignGroup;
  isEmergency?: boolean;
}

export function WarningSignCard({ group, isEmergency = false }: WarningSignCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, isEmergency && { backgroundColor: colors.highlightTint }]}>
      <AppText
        role="heading"
        variant={isEmergency ? 'heading' : 'labelBold'}
        color={isEmergency ? 'textPrimary' : 'accent'}
      >
        {t(group.heading)}
      </AppText>
      {group.signs.map((sign) => (
        <View key={sign.id} style={styles.sign}>
          <AppText aria-hidden color="accent">
            •
          </AppText>
          <AppText style={styles.text}>{t(sign)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  sign: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
