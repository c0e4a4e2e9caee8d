import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { Row } from '@/src/components/layout/Row';
import { Emblem } from '@/src/components/pregnancy/Emblem';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

interface OutcomeCardProps {
  endDate: IsoDate;
}

/** Replaces the countdown after a birth or a loss. */
export function OutcomeCard({ endDate }: OutcomeCardProps): ReactElement {
  const pregnancy = usePregnancy();
  const isBirth = usePregnancyPolicy().isBirthVisible;
  const weekLabel = formatWeekLabel(pregnancy, endDate);
  return (
    <Card style={styles.card}>
      {isBirth ? <Emblem size={148} /> : <IconMedallion icon="moon-waning-crescent" />}
      <AppText role="heading" variant="title" align="center">
        {isBirth ? t`Welcome, little one` : t`Take your time`}
      </AppText>
      {isBirth && (
        <Row style={styles.badges}>
          {getPregnancyPeriod(pregnancy, endDate).type === 'month' && (
            <Badge label={t`Born at ${weekLabel}`} />
          )}
          <Badge label={formatFullDate(endDate)} />
        </Row>
      )}
      <AppText color="textSecondary" align="center">
        {isBirth
          ? t`Congratulations. Your diary stays open, and Settings can turn it into a book whenever you like.`
          : t`Tenmoon has stopped counting. Everything you saved is still here, just as you left it.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  badges: { justifyContent: 'center' },
});
