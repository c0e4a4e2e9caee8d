import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { PressableView } from '@/src/components/buttons/PressableView';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { PanelProgressBar } from '@/src/components/cards/PanelProgressBar';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getGestationalAge, getProgressFraction } from '@/src/shared/pregnancy/gestation';
import { formatCountdown } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { GestationSummary } from './GestationSummary';

export function CountdownPanel(): ReactElement {
  const navigation = useRootNavigation();
  const { dueDate } = usePregnancy();
  const { gestDay, daysToDue } = getGestationalAge(dueDate, useToday());
  const date = formatMonthDay(dueDate);

  function openCalendarAtToday(): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { todayRequestId: createUuid() } });
  }

  return (
    <NightPanel style={styles.panel}>
      <GestationSummary />
      <PanelProgressBar label={t`Progress to your due date`} fraction={getProgressFraction(gestDay)} />
      <Row style={styles.footer}>
        <AppText variant="heading" color="onPanel" style={styles.countdown}>
          {formatCountdown(daysToDue)}
        </AppText>
        <Row style={styles.dueDate}>
          <AppText variant="caption" color="onPanelSecondary">{t`Due ${date}`}</AppText>
          <PressableView
            aria-label={t`See today in the calendar`}
            onPress={openCalendarAtToday}
            style={styles.link}
          >
            <AppText variant="captionLabel" color="onPanel">{t`Calendar`}</AppText>
            <Icon name="chevron-right" size={18} color="onPanel" />
          </PressableView>
        </Row>
      </Row>
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  footer: { rowGap: 0, marginTop: -SPACING.xs },
  countdown: { flexGrow: 1000, paddingVertical: SPACING.xs },
  dueDate: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', rowGap: 0 },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.xs },
});
