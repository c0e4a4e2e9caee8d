import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Badge } from '@/src/components/text/Badge';
import { useTheme } from '@/src/shared/theme/useTheme';
import { LABEL_GAP, type ChartGeometry, type Position } from './chartGeometry';

interface ChartSelectionProps {
  position: Position;
  label: string;
  geometry: ChartGeometry;
}

/** Marks the touched point. Its label sits above the plot, where the finger does not cover it. */
export function ChartSelection({ position: { x, y }, label, geometry }: ChartSelectionProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, plot } = geometry;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Line x1={x} x2={x} y1={LABEL_GAP} y2={plot.bottom} stroke={colors.accent} strokeWidth={1.5} />
        <Circle cx={x} cy={y} r={12} fill={colors.accent} fillOpacity={0.2} />
        <Circle cx={x} cy={y} r={6} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      {/* The spacers share the free width in proportion to x, so the label follows the point and stays inside. */}
      <View style={[styles.labelRow, { backgroundColor: colors.surface }]}>
        <View style={{ flexGrow: x }} />
        <Badge label={label} tone="solid" maxScale={1.3} />
        <View style={{ flexGrow: width - x }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  // A right-to-left layout mirrors rows, but not the SVG.
  labelRow: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' },
});
