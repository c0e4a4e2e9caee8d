import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { PRESSURE_THRESHOLDS, type PressureValues } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { SPACING } from '@/src/shared/theme/metrics';

function formatThreshold({ systolic, diastolic }: PressureValues): string {
  return t`If the top reaches ${systolic}, or the bottom ${diastolic}`;
}

/** The thresholds, and the signs that mean calling at any reading. */
export function PressureGuide(): ReactElement {
  const rules = [
    { condition: formatThreshold(PRESSURE_THRESHOLDS.high), action: t`Contact your midwife or doctor.` },
    { condition: formatThreshold(PRESSURE_THRESHOLDS.severe), action: t`Call now.` },
    {
      condition: t`At any reading`,
      action: t`Call now for a bad headache, changes in your vision, pain in your upper belly, or a swollen face or hands.`,
    },
  ];
  return (
    <Card style={styles.card}>
      {rules.map(({ action, condition }) => (
        <View key={action} accessible>
          <AppText variant="captionLabel">{condition}</AppText>
          <AppText variant="caption" color="textSecondary">
            {action}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
