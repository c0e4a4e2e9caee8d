import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { PRESSURE_THRESHOLDS } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { formatPressure } from '@/src/shared/bloodPressure/bloodPressureText';
import { SPACING } from '@/src/shared/theme/metrics';

/** The thresholds, and the signs that mean calling at any reading. */
export function PressureGuide(): ReactElement {
  const high = formatPressure(PRESSURE_THRESHOLDS.high);
  const severe = formatPressure(PRESSURE_THRESHOLDS.severe);
  return (
    <AppText variant="caption" color="textSecondary" style={styles.guide}>
      {t`If either number reaches ${high}, contact your midwife or doctor. If either reaches ${severe}, call now. At any reading, call now for a bad headache, changes in your vision, pain in your upper belly, or a swollen face or hands.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  guide: { paddingHorizontal: SPACING.xs },
});
