import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { PressableView } from '@/src/components/buttons/PressableView';
import { SaveError } from '@/src/components/fields/SaveError';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { Icon } from '@/src/components/text/Icon';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getTwinTotalGain } from '@/src/shared/weights/referenceBands';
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

function describeTwinTotal(heightCm: number, weightKg: number, weightUnit: WeightUnit): string {
  const unit = weightUnit === 'kg' ? 'kg' : 'lb';
  const total = getTwinTotalGain(heightCm, weightKg)?.[unit];
  if (!total)
    return t`No twin range is published for your starting weight. Your midwife or doctor can advise you.`;
  const [min, max] = [formatInteger(total.min), formatInteger(total.max)];
  return t`Usual total gain with twins: ${min}–${max} ${unit}`;
}

/** Opens the form for height and weight before pregnancy, and offers it until both are known. */
function MotherLegend(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { heightCm, weightUnit } = useSettings();
  const weightKg = pregnancy.prePregnancyWeightKg;
  const isTwins = hasTwins(pregnancy);
  const openForm = (): void => navigation.navigate('PrePregnancy');

  if (heightCm === null || weightKg === null) {
    return (
      <PressableView onPress={openForm} style={styles.legend}>
        <Icon name="plus-circle-outline" size={SWATCH.width} />
        <View style={styles.text}>
          <AppText variant="captionLabel" color="accent">{t`See the usual range`}</AppText>
          <AppText variant="small" color="textSecondary">{t`Add your height and starting weight.`}</AppText>
        </View>
      </PressableView>
    );
  }
  return (
    <PressableView onPress={openForm} style={styles.legend}>
      {!isTwins && <BandSwatch hasMedian={false} />}
      <View style={styles.text}>
        <AppText variant="caption">
          {isTwins
            ? describeTwinTotal(heightCm, weightKg, weightUnit)
            : t`Usual range for your starting weight`}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {isTwins ? t`Institute of Medicine, provisional.` : t`Institute of Medicine. For one baby.`}{' '}
          <AppText variant="smallLabel" color="accent">{t`Edit`}</AppText>
        </AppText>
      </View>
    </PressableView>
  );
}

/** Names the band and its source, and hides or shows it. */
export function BandLegend({ subject }: BandLegendProps): ReactElement {
  const { referenceBandsVisible } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();
  const toggleBands = (): void => saveSettings({ referenceBandsVisible: !referenceBandsVisible });
  const isTwins = hasTwins(usePregnancy());

  if (isTwins && subject === 'baby')
    return <Footnote text={t`The usual range is for one baby, so none is drawn for twins.`} />;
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
