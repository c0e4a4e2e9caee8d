import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { buildMoonPath, buildOrbitTransform } from '@/src/shared/pregnancy/moonPath';
import { useTheme } from '@/src/shared/theme/useTheme';

/** In a view box of 200, where a moon has radius 10 before scaling. */
const ORBIT_RADIUS = 87;
const SCALES = { otherMonth: 0.62, currentMonth: 0.9, center: 5.2 };

/** The share of the indicator's width that its content can fill. */
export const CENTER_FRACTION = 0.72;

interface PanelMoonProps {
  /** Below 1 it is unlit. */
  month: number;
  transform: string;
  hasRing?: boolean;
}

function PanelMoon({ month, transform, hasRing = false }: PanelMoonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      {hasRing && <Circle r={13} fill="none" stroke={colors.panelProgress} strokeWidth={1.7} />}
      <Circle r={10} fill={colors.panelTrack} />
      {month > 0 && <Path d={buildMoonPath(month)} fill={colors.moonlight} />}
    </G>
  );
}

interface MonthProgressIndicatorProps {
  currentMonth: number;
  size: number;
  /** Without it, the center shows the moon of `currentMonth`. */
  children?: ReactNode;
}

/** Ten moons in a circle, lit clockwise up to `currentMonth`, which has a ring. */
export function MonthProgressIndicator({
  currentMonth,
  size,
  children,
}: MonthProgressIndicatorProps): ReactElement {
  return (
    <View aria-hidden style={[styles.indicator, { width: size, height: size }]}>
      {children}
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        {!children && <PanelMoon month={currentMonth} transform={`scale(${SCALES.center})`} />}
        {MONTH_NUMBERS.map((month) => (
          <PanelMoon
            key={month}
            month={month <= currentMonth ? month : 0}
            transform={buildOrbitTransform(
              month,
              ORBIT_RADIUS,
              month === currentMonth ? SCALES.currentMonth : SCALES.otherMonth,
            )}
            hasRing={month === currentMonth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center' },
});
