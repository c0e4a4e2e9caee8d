import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface NightPanelProps extends ViewProps {
  /** Makes the whole top edge `panelStart`, to continue a bar of that color. */
  isGradientVertical?: boolean;
}

/** The dark card that is a screen's focal point. Its text uses the colors `onPanel` and `onPanelSecondary`. */
export function NightPanel({
  isGradientVertical = false,
  style,
  children,
  ...viewProps
}: NightPanelProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[styles.panel, { backgroundColor: colors.panelEnd }, style]} {...viewProps}>
      <View style={styles.gradient}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={isGradientVertical ? 0 : 1} y2={1}>
              <Stop offset={0} stopColor={colors.panelStart} />
              <Stop offset={1} stopColor={colors.panelEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.panel, overflow: 'hidden', padding: 20 },
  gradient: { position: 'absolute', inset: 0 },
});
