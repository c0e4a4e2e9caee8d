import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { DividedList } from '@/src/components/layout/DividedList';
import { AppText } from '@/src/components/text/AppText';
import { listReturnVisits } from '@/src/shared/appointments/returnVisits';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useToday } from '@/src/shared/dates/useToday';
import { SPACING } from '@/src/shared/theme/metrics';
import { ReturnVisitRow } from './ReturnVisitRow';

export function ReturnDatesCard(): ReactElement {
  const visits = listReturnVisits(useAppointmentRecords().data ?? [], useToday());
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">{t`Come back in…`}</AppText>
      <DividedList>
        {visits.map((visit) => (
          <ReturnVisitRow key={visit.weekCount} visit={visit} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
