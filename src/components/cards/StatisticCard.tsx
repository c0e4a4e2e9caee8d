import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { Card } from './Card';

interface StatisticCardProps {
  label: string;
  value: string;
  detail: string;
  /** An icon button in the top corner. */
  action?: ReactNode;
  /** Makes the whole card a button, for a card without `action`. */
  onPress?: () => void;
}

/** One figure, legible at arm's length. Two share a wrapping row, unless text is large. */
export function StatisticCard({ label, value, detail, action, onPress }: StatisticCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const cellStyle = { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' } as const;
  const card = (
    <Card style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
        {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
      </View>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Card>
  );
  if (!onPress) return <View style={cellStyle}>{card}</View>;
  return (
    <PressableView aria-label={joinLabels(label, value, detail)} onPress={onPress} style={cellStyle}>
      {card}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xxs, padding: 14 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 30 },
  label: { flexShrink: 1 },
  action: { marginTop: -9, marginBottom: -5, marginRight: -9 },
});
