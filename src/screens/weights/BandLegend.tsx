import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { PressableView } from '@/src/components/buttons/PressableView';
import { SaveError } from '@/src/components/fields/SaveError';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';
import { BAND_OPACITY, MEDIAN_DASHES } from './ChartBand';

const SWATCH = { width: 20, height: 14 };

interface BandLegendProps {
  subject: WeightSubject;
}

function BandSwatch({ hasMedian }: { hasMedian: boolean }): ReactElement {
  const { colors } = useTheme();
  const centerY = SWATCH.height / 2;
  return (
    <Svg aria-hidden {...SWATCH}>
      <Rect {...SWATCH} rx={4} fill={colors.success} fillOpacity={BAND_OPACITY} />
      {hasMedian && (
        <Line
          x2={SWATCH.width}
          y1={centerY}
          y2={centerY}
          stroke={colors.success}
          strokeDasharray={MEDIAN_DASHES}
        />
      )}
    </Svg>
  );
}

function BabyLegend(): ReactElement {
  return (
    <View accessible style={styles.legend}>
      <BandSwatch hasMedian />
      <View style={styles.text}>
        <AppText variant="caption">{t`8 in 10 babies are in this range`}</AppText>
        <AppText
          variant="small"
          color="textSecondary"
        >{t`WHO 10th–90th percentile and median, weeks 14–40. For one baby.`}</AppText>
      </View>
    </View>
  );
}

/** Opens the form for height and weight before pregnancy, and offers it until both are known. */
function MotherLegend(): ReactElement {
  const navigation = useRootNavigation();
  const { heightCm, prePregnancyWeightKg } = useSettings();
  const hasBand = heightCm !== null && prePregnancyWeightKg !== null;
  return (
    <PressableView onPress={() => navigation.navigate('PrePregnancy')} style={styles.legend}>
      {hasBand ? <BandSwatch hasMedian={false} /> : <Icon name="plus-circle-outline" size={SWATCH.width} />}
      {hasBand ? (
        <View style={styles.text}>
          <AppText variant="caption">{t`Usual range for your starting weight`}</AppText>
          <AppText variant="small" color="textSecondary">
            {t`Institute of Medicine. For one baby.`}{' '}
            <AppText variant="smallLabel" color="accent">{t`Edit`}</AppText>
          </AppText>
        </View>
      ) : (
        <View style={styles.text}>
          <AppText variant="captionLabel" color="accent">{t`See the usual range`}</AppText>
          <AppText variant="small" color="textSecondary">{t`Add your height and starting weight.`}</AppText>
        </View>
      )}
    </PressableView>
  );
}

/** Names the band and its source, and hides or shows it. */
export function BandLegend({ subject }: BandLegendProps): ReactElement {
  const { referenceBandsVisible } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();
  const toggleBands = (): void => saveSettings({ referenceBandsVisible: !referenceBandsVisible });
  return (
    <>
      {referenceBandsVisible ? (
        <View style={styles.row}>
          {subject === 'baby' ? <BabyLegend /> : <MotherLegend />}
          <IconButton icon="eye-off-outline" label={t`Hide usual range`} onPress={toggleBands} />
        </View>
      ) : (
        <Button
          label={t`Show usual range`}
          icon="eye-outline"
          variant="text"
          isCompact
          onPress={toggleBands}
        />
      )}
      <SaveError error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legend: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
