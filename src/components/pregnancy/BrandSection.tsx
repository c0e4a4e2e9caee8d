import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';
import { MaternityMark } from './MaternityMark';

interface BrandSectionProps {
  markSize: number;
  /** The text below the name. */
  children: ReactNode;
}

export function BrandSection({ markSize, children }: BrandSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <MaternityMark size={markSize} />
      <AppText role="heading" variant="title" style={styles.name}>{t`Tenmoon`}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  name: { marginTop: SPACING.xs },
});
