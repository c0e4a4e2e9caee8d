import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { SaveError } from '@/src/components/fields/SaveError';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';
import { BandSwatch } from './BandSwatch';
import { MotherLegend } from './MotherLegend';

function BabyLegend(): ReactElement {
  const sentences = [t`WHO 10th–90th percentile and median, weeks 14–40. For one baby.`];
  if (useRegion() === 'JP') sentences.push(t`Your clinic’s chart may differ.`);

  return (
    <View accessible style={styles.legend}>
      <BandSwatch hasMedian />
      <View style={styles.text}>
        <AppText variant="caption">{t`8 in 10 babies are in this range`}</AppText>
        <AppText variant="small" color="textSecondary">
          {joinSentences(sentences)}
        </AppText>
      </View>
    </View>
  );
}

interface BandLegendProps {
  subject: WeightSubject;
  hasBand: boolean;
}

/** Names the band and its source, and hides or shows it. */
export function BandLegend({ subject, hasBand }: BandLegendProps): ReactElement {
  const { referenceBandsVisible } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();
  const toggleBands = (): void => saveSettings({ referenceBandsVisible: !referenceBandsVisible });
  const region = useRegion();
  const isTwins = hasTwins(usePregnancy());

  if (isTwins && subject === 'mother' && region === 'JP')
    return <Footnote text={t`Tenmoon has no Japanese guide for twins. Your clinic can advise you.`} />;
  if (isTwins && subject === 'baby')
    return <Footnote text={t`The usual range is for one baby, so none is drawn for twins.`} />;
  return (
    <>
      {referenceBandsVisible ? (
        <View style={styles.row}>
          {subject === 'baby' ? <BabyLegend /> : <MotherLegend hasBand={hasBand} />}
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
