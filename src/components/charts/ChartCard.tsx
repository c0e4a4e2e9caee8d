import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { SPACING } from '@/src/shared/theme/metrics';

const SCREEN_PADDING = SPACING.lg;
const CARD_PADDING = SPACING.lg;

/** Returns the width inside a `ChartCard` that spans the screen. It is known before layout, so the first frame has the chart. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
}

interface ChartCardProps {
  children: ReactNode;
}

/** Holds a headline, a `LineChart` and its legend. */
export function ChartCard({ children }: ChartCardProps): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
});
