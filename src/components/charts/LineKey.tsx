import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/src/components/text/AppText';
import type { TextVariant } from '@/src/components/text/typography';
import type { LineStyle } from '@/src/shared/charts/chartData';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface LineKeyProps extends LineStyle {
  label: string;
  variant: TextVariant;
}

/** Names one line of a chart, beside a sample of its stroke. */
export function LineKey({ label, variant, color, dashes }: LineKeyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.key}>
      <Svg aria-hidden width={22} height={8}>
        <Line
          x1={2}
          x2={20}
          y1={4}
          y2={4}
          stroke={colors[color]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={dashes}
        />
      </Svg>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
