import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppointmentRow } from '@/src/components/appointments/AppointmentRow';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { SPACING } from '@/src/shared/theme/metrics';

const ROWS_PER_SCREEN = 14;

interface AppointmentListProps {
  /** Earliest first. */
  appointments: ClinicAppointment[];
  upcomingAppointments: ClinicAppointment[];
}

export function AppointmentList({ appointments, upcomingAppointments }: AppointmentListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const upcomingSet = new Set(upcomingAppointments);
  const earlierAppointments = appointments.filter((appointment) => !upcomingSet.has(appointment)).reverse();
  const sections = [
    { key: 'upcoming', title: t`Coming up`, data: upcomingAppointments },
    { key: 'earlier', title: t`Earlier`, data: earlierAppointments },
  ].filter(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeading title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
          <AppointmentRow appointment={item} />
        </CardSlice>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  heading: { paddingVertical: SPACING.md },
});
