import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BabyDrawing } from '@/src/components/pregnancy/BabyDrawing';
import { Moon } from '@/src/components/pregnancy/Moon';
import { AppText } from '@/src/components/text/AppText';
import { MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { formatGestationalWeeks } from '@/src/shared/pregnancy/gestationLabels';
import { useSettings } from '@/src/shared/settings/useSettings';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { ThemeContext, useTheme } from '@/src/shared/theme/useTheme';

const DRAWING_SIZE = 208;
const MOON_SIZES = { otherMonth: 14, currentMonth: 24, large: 176 };

interface WeekCardProps {
  week: number;
  month: number;
  hasTwins: boolean;
  sizeLine?: string;
  detailLine: string;
}

/** The baby, or the month's moon if the drawing is hidden, above the ten moons and the week. */
export function WeekCard({ week, month, hasTwins, sizeLine, detailLine }: WeekCardProps): ReactElement {
  const theme = useTheme();
  const { babyDrawingVisible } = useSettings();
  const { moonlight, panelTrack, panelGlow } = theme.colors;
  const moonColors = { ...theme.colors, accent: moonlight, progressTrack: panelTrack };

  return (
    <View style={styles.card}>
      <ThemeContext value={{ ...theme, colors: moonColors }}>
        {babyDrawingVisible ? (
          <View style={[styles.halo, { boxShadow: `0 0 ${DRAWING_SIZE / 5}px ${panelGlow}` }]}>
            <BabyDrawing week={week} hasTwins={hasTwins} size={DRAWING_SIZE} />
          </View>
        ) : (
          <Moon month={month} size={MOON_SIZES.large} />
        )}
        <View style={styles.moons}>
          {MONTH_NUMBERS.map((monthNumber) => (
            <Moon
              key={monthNumber}
              month={monthNumber <= month ? monthNumber : 0}
              size={monthNumber === month ? MOON_SIZES.currentMonth : MOON_SIZES.otherMonth}
            />
          ))}
        </View>
      </ThemeContext>
      <AppText variant="display" color="onPanel">
        {formatGestationalWeeks(week)}
      </AppText>
      {sizeLine && (
        <AppText color="onPanelSecondary" align="center">
          {sizeLine}
        </AppText>
      )}
      {detailLine !== '' && (
        <AppText variant="label" color="moonlight" align="center" numberOfLines={2} style={styles.details}>
          {detailLine}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginTop: SPACING.sm },
  halo: { borderRadius: RADIUS.round },
  moons: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 20, marginBottom: SPACING.xs },
  details: { marginTop: SPACING.xs },
});
