import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import type { ContractionSummary } from '@/src/shared/contractions/contractionRules';
import { formatContractionSummary, formatSeconds } from '@/src/shared/contractions/contractionText';
import { formatStopwatch } from '@/src/shared/dates/instantText';
import { formatInteger } from '@/src/shared/i18n/numbers';

const MISSING_VALUE = '–';

interface SummaryFiguresProps {
  summary: ContractionSummary;
}

export function SummaryFigures({ summary }: SummaryFiguresProps): ReactElement {
  const { count, meanIntervalSeconds, meanDurationSeconds } = summary;
  const figures = [
    { value: formatInteger(count), label: plural(count, { one: 'contraction', other: 'contractions' }) },
    {
      value: meanIntervalSeconds === null ? MISSING_VALUE : formatStopwatch(meanIntervalSeconds),
      label: t`apart`,
    },
    {
      value: meanDurationSeconds === null ? MISSING_VALUE : formatSeconds(meanDurationSeconds),
      label: t`long`,
    },
  ];
  return (
    <View accessible role="group" aria-label={formatContractionSummary(summary)} style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} style={styles.figure}>
          <AppText variant="title" maxScale={1.2}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxScale={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
