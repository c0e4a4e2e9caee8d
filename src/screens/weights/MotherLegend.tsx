import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { getJapanTotalGainKg, getTwinTotalGain } from '@/src/shared/weights/referenceBands';
import { BandSwatch, SWATCH_SIZE } from './BandSwatch';

function formatTwinTotal(heightCm: number, weightKg: number, weightUnit: WeightUnit): string {
  const unit = weightUnit === 'kg' ? 'kg' : 'lb';
  const total = getTwinTotalGain(heightCm, weightKg)?.[unit];
  if (!total)
    return t`No twin range is published for your starting weight. Your midwife or doctor can advise you.`;
  const [min, max] = [formatInteger(total.min), formatInteger(total.max)];
  return t`Usual total gain with twins: ${min}–${max} ${unit}`;
}

function formatJapanTotal(heightCm: number, weightKg: number): string {
  const { min, max } = getJapanTotalGainKg(heightCm, weightKg);
  return min === null
    ? t`Your clinic advises you individually. The guide is a gain of up to ${max} kg by 40 weeks.`
    : t`Guide to your total gain by 40 weeks: ${min}–${max} kg`;
}

interface MotherLegendProps {
  hasBand: boolean;
}

/** Opens the form for height and weight before pregnancy, and offers it until both are known. */
export function MotherLegend({ hasBand }: MotherLegendProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const region = useRegion();
  const { heightCm, weightUnit } = useSettings();
  const weightKg = pregnancy.prePregnancyWeightKg;
  const openForm = (): void => navigation.navigate('PrePregnancy');

  if (heightCm === null || weightKg === null) {
    return (
      <PressableView onPress={openForm} style={styles.legend}>
        <Icon name="plus-circle-outline" size={SWATCH_SIZE.width} />
        <View style={styles.text}>
          <AppText variant="captionLabel" color="accent">{t`See the usual range`}</AppText>
          <AppText variant="small" color="textSecondary">{t`Add your height and starting weight.`}</AppText>
        </View>
      </PressableView>
    );
  }

  function describeGuide(heightCm: number, weightKg: number): { title: string; source: string } {
    if (region === 'JP')
      return {
        title: formatJapanTotal(heightCm, weightKg),
        source: t`Japan Society of Obstetrics and Gynecology. It gives no weekly figures.`,
      };
    if (hasTwins(pregnancy))
      return {
        title: formatTwinTotal(heightCm, weightKg, weightUnit),
        source: t`Institute of Medicine, provisional.`,
      };
    return {
      title: t`Usual range for your starting weight`,
      source: t`Institute of Medicine. For one baby.`,
    };
  }
  const { title, source } = describeGuide(heightCm, weightKg);

  return (
    <PressableView onPress={openForm} style={styles.legend}>
      {hasBand && <BandSwatch hasMedian={false} />}
      <View style={styles.text}>
        <AppText variant="caption">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {source} <AppText variant="smallLabel" color="accent">{t`Edit`}</AppText>
        </AppText>
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
