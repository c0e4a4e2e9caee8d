import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppointmentRow } from '@/src/components/appointments/AppointmentRow';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { useUpcomingAppointments } from '@/src/shared/appointments/useUpcomingAppointments';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';

/** The next appointment or an offer to add one, and the link to the list once there is any. */
export function NextAppointmentRow(): ReactElement {
  const navigation = useRootNavigation();
  const { query, nextAppointment, laterSameDayCount } = useUpcomingAppointments();
  const { areAppointmentsVisible } = usePregnancyPolicy();

  function openList(): void {
    navigation.navigate('Appointments');
  }

  // Without data the query is loading or has failed, which the list's screen explains.
  if (!areAppointmentsVisible || !query.data) {
    return (
      <ListRow icon="calendar-clock-outline" iconColor="success" title={t`Appointments`} onPress={openList} />
    );
  }
  return (
    <View>
      {nextAppointment ? (
        <AppointmentRow appointment={nextAppointment} />
      ) : (
        <ListRow
          icon="calendar-plus"
          iconColor="success"
          title={t`Add an appointment`}
          subtitle={t`Keep the date and your questions`}
          onPress={() => navigation.navigate('AppointmentEditor', {})}
        />
      )}
      {query.data.length > 0 && (
        <Row style={styles.footer}>
          <PressableView onPress={openList} style={styles.link}>
            <AppText variant="captionLabel" color="accent">{t`All appointments`}</AppText>
          </PressableView>
          {laterSameDayCount > 0 && (
            <Badge
              tone="success"
              label={plural(laterSameDayCount, { one: '# more that day', other: '# more that day' })}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It lines up with the text of the row above, and takes that row's bottom padding.
  footer: { justifyContent: 'space-between', rowGap: 0, marginTop: -SPACING.md, marginLeft: 36 },
  link: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
