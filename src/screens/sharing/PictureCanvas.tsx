import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import { PICTURE_PIXEL_SIZE } from '@/src/shared/sharing/useSharePicture';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { ThemeContext, useTheme } from '@/src/shared/theme/useTheme';

const PIXELS_PER_POINT = 3;
const WIDTH = PICTURE_PIXEL_SIZE.width / PIXELS_PER_POINT;
const HEIGHT = PICTURE_PIXEL_SIZE.height / PIXELS_PER_POINT;

/** A picture looks the same to its receiver whatever the sender's theme and text size are. */
const FIXED_THEME = {
  colors: LIGHT_PALETTE,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
  isNarrow: false,
};

const STAR_PATH = 'M0 -5Q0.7 -0.7 5 0Q0.7 0.7 0 5Q-0.7 0.7 -5 0Q-0.7 -0.7 0 -5Z';
const STARS = [
  { x: 32, y: 34, scale: 1.3 },
  { x: 66, y: 18, scale: 0.6 },
  { x: 304, y: 20, scale: 0.7 },
  { x: 334, y: 48, scale: 1.1 },
  { x: 26, y: 426, scale: 0.7 },
  { x: 56, y: 434, scale: 1 },
  { x: 328, y: 428, scale: 1.2 },
  { x: 296, y: 438, scale: 0.6 },
];

interface PictureCanvasProps {
  /** Receives the view to capture, which has square corners and its full size. */
  ref: Ref<View>;
  accessibilityLabel: string;
  children: ReactNode;
}

/** Lays a picture out at one fixed size, on a night sky, and scales it down to fit the screen. */
export function PictureCanvas({ ref, accessibilityLabel, children }: PictureCanvasProps): ReactElement {
  const theme = useTheme();
  const scale = Math.min((useWindowDimensions().width - 2 * SPACING.lg) / WIDTH, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { width: WIDTH * scale, height: HEIGHT * scale }]}
    >
      <View aria-hidden style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        <View ref={ref} collapsable={false}>
          <ThemeContext value={{ ...theme, ...FIXED_THEME }}>
            <NightPanel style={styles.sky}>
              <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
                {STARS.map(({ x, y, scale: starScale }) => (
                  <Path
                    key={x}
                    d={STAR_PATH}
                    transform={`translate(${x} ${y}) scale(${starScale})`}
                    fill={LIGHT_PALETTE.moonlight}
                    opacity={0.7}
                  />
                ))}
              </Svg>
              <View style={styles.content}>{children}</View>
              <AppText variant="small" color="onPanelSecondary" align="center">{t`Tenmoon`}</AppText>
            </NightPanel>
          </ThemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
  },
  sky: {
    width: WIDTH,
    height: HEIGHT,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: 0,
  },
  content: { flex: 1, justifyContent: 'center' },
});
