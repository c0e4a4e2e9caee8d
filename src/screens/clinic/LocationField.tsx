import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/buttons/Chip';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { Row } from '@/src/components/layout/Row';
import {
  listRecentLocations,
  MAX_LOCATION_LENGTH,
  type AppointmentInput,
  type AppointmentValues,
} from '@/src/shared/appointments/appointmentForm';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';

interface LocationFieldProps {
  control: Control<AppointmentInput, unknown, AppointmentValues>;
}

/** While empty, it suggests the locations of other appointments. */
export function LocationField({ control }: LocationFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const { areAppointmentsVisible } = usePregnancyPolicy();
  const locations = listRecentLocations(useAppointmentRecords().data ?? []);
  return (
    <>
      <FormTextField
        control={control}
        name="location"
        label={t`Location (optional)`}
        placeholder={t`Clinic, floor or room`}
        characterLimit={MAX_LOCATION_LENGTH}
      />
      {value === '' && areAppointmentsVisible && locations.length > 0 && (
        <Row>
          {locations.map((location) => (
            <Chip key={location} label={location} onPress={() => onChange(location)} style={styles.chip} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
