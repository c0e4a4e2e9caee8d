import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/src/components/layout/Divider';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  /** Draws a line above every row but the first. */
  isDivided?: boolean;
  children: ReactNode;
}

/** One row of a card, for a virtualized list, which cannot wrap its rows in a `RowCard`. */
export function CardSlice({ isFirst, isLast, isDivided = true, children }: CardSliceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {isDivided && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
