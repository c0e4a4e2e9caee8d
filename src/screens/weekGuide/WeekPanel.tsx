import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { DriftingBabyDrawing } from '@/src/components/pregnancy/DriftingBabyDrawing';
import { useSettings } from '@/src/shared/settings/useSettings';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { isGuideWeek } from '@/src/shared/weekGuide/weekTexts';
import { SwipeArea, type SwipeProps } from './SwipeArea';
import { WeekStrip } from './WeekStrip';

/** The drawing's share of the window's height. */
const DRAWING_HEIGHT_FRACTION = 0.25;

interface WeekPanelProps {
  week: number;
  currentWeek: number;
  onSelectWeek: (week: number) => void;
  swipeProps: SwipeProps;
}

/** The drawing and the week strip, which continue the header. */
export function WeekPanel({ week, currentWeek, onSelectWeek, swipeProps }: WeekPanelProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { babyDrawingVisible } = useSettings();

  return (
    <View>
      <View style={[styles.overscroll, { height, backgroundColor: colors.panelStart }]} />
      <NightPanel isGradientVertical style={styles.panel}>
        {babyDrawingVisible && (
          <View>
            <SwipeArea {...swipeProps}>
              <View style={styles.drawing}>
                <DriftingBabyDrawing week={week} size={Math.round(height * DRAWING_HEIGHT_FRACTION)} />
              </View>
            </SwipeArea>
            {week !== currentWeek && isGuideWeek(currentWeek) && (
              <View style={styles.returnButton}>
                <IconButton
                  icon="calendar-today"
                  label={t`Go to this week`}
                  isOnPanel
                  onPress={() => onSelectWeek(currentWeek)}
                />
              </View>
            )}
          </View>
        )}
        <WeekStrip selectedWeek={week} currentWeek={currentWeek} onSelect={onSelectWeek} />
      </NightPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS shows it when the page is pulled down.
  overscroll: { position: 'absolute', bottom: '100%', width: '100%' },
  panel: {
    paddingTop: SPACING.sm,
    paddingHorizontal: 0,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  drawing: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.md },
  returnButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
