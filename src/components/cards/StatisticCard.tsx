import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { Card } from './Card';

interface StatisticCardProps {
  label: string;
  value: string;
  detail: string;
  /** An icon button in the top corner. */
  action?: ReactNode;
}

/** One figure, legible at arm's length. Two share a wrapping row, unless text is large. */
export function StatisticCard({ label, value, detail, action }: StatisticCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card style={[styles.card, { flexBasis: isLargeText ? '100%' : '40%' }]}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xxs, padding: 14 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 30 },
  label: { flexShrink: 1 },
  action: { marginTop: -9, marginBottom: -5, marginRight: -9 },
});
