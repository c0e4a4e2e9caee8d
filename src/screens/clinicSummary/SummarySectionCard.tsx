import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/src/components/cards/RowCard';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import type { SummaryQuestions, SummaryRow, SummaryTable } from '@/src/shared/clinicSummary/ClinicSummary';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { SPACING } from '@/src/shared/theme/metrics';

interface SummarySectionCardProps {
  section: SummaryTable | SummaryQuestions;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

function TableRow({ date, week, value, detail }: SummaryRow): ReactElement {
  return (
    <View accessible>
      <Row style={styles.row}>
        <AppText variant="caption" style={styles.date}>
          {joinDetails(date, week)}
        </AppText>
        <AppText variant="captionLabel">{value}</AppText>
      </Row>
      {detail !== '' && (
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** One section of the summary. Unchecking its heading leaves it out. */
export function SummarySectionCard({ section, isIncluded, onChange }: SummarySectionCardProps): ReactElement {
  return (
    <RowCard>
      <CheckRow
        title={section.title}
        subtitle={isIncluded ? section.caption : t`Left out`}
        isChecked={isIncluded}
        onChange={onChange}
      />
      {isIncluded && (
        <View style={styles.lines}>
          {'rows' in section
            ? section.rows.map((row) => <TableRow key={row.id} {...row} />)
            : section.texts.map((text, index) => (
                <AppText key={index} variant="caption">
                  {text}
                </AppText>
              ))}
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { justifyContent: 'space-between', rowGap: 0 },
  date: { flexShrink: 1 },
});
