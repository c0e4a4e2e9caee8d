import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import type { ClinicSummary } from '@/src/shared/clinicSummary/ClinicSummary';
import { SPACING } from '@/src/shared/theme/metrics';

interface SummaryFactsPanelProps {
  summary: ClinicSummary;
}

export function SummaryFactsPanel({
  summary: { title, dateText, facts },
}: SummaryFactsPanelProps): ReactElement {
  return (
    <NightPanel>
      <AppText role="heading" variant="heading" color="onPanel">
        {title}
      </AppText>
      <AppText variant="caption" color="onPanelSecondary">
        {dateText}
      </AppText>
      <Row style={styles.facts}>
        {facts.map(({ label, value, detail }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="small" color="onPanelSecondary">
              {label}
            </AppText>
            <AppText variant="label" color="onPanel">
              {value}
            </AppText>
            {detail !== '' && (
              <AppText variant="small" color="onPanelSecondary">
                {detail}
              </AppText>
            )}
          </View>
        ))}
      </Row>
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', gap: SPACING.md, marginTop: SPACING.md },
  fact: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
