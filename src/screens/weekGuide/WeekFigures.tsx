import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { formatTypicalWeight, getSizeText } from '@/src/shared/weekGuide/sizeText';

interface FigureProps {
  value: string;
  label: string;
}

function Figure({ value, label }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="title">{value}</AppText>
      <Footnote text={label} />
    </View>
  );
}

interface WeekFiguresProps {
  week: number;
}

/** The length and the typical weight, in the weeks that have a source. The weight chart does not apply to twins. */
export function WeekFigures({ week }: WeekFiguresProps): ReactElement | null {
  const { weightUnit } = useSettings();
  const isTwins = hasTwins(usePregnancy());
  const size = getSizeText(week, weightUnit);
  const weight = isTwins ? null : formatTypicalWeight(week, weightUnit);

  if (!size) return null;
  return (
    <Row style={styles.figures}>
      <Figure value={size.length} label={joinDetails(size.measurement, isTwins && t`typical of one baby`)} />
      {weight && <Figure value={weight} label={t`typical weight`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-evenly', columnGap: SPACING.xl },
  figure: { flexShrink: 1, alignItems: 'center' },
});
