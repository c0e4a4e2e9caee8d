import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { APPOINTMENT_TYPE, type ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { selectAppointments } from '@/src/shared/storage/appointmentRepository';
import { useSaveRecord } from './useSaveRecord';
import { useStorageQuery } from './useStorage';
import { useUndoableDelete } from './useUndoableDelete';

const APPOINTMENTS_KEY = ['clinicAppointments'];

export function useAppointmentRecords(): UseQueryResult<ClinicAppointment[]> {
  return useStorageQuery(APPOINTMENTS_KEY, selectAppointments);
}

export function useSaveAppointment(): UseMutationResult<void, Error, RowFields<ClinicAppointment>> {
  return useSaveRecord(APPOINTMENTS_KEY, APPOINTMENT_TYPE);
}

export function useDeleteAppointment(): UseMutationResult<void, Error, ClinicAppointment> {
  return useUndoableDelete({
    queryKey: APPOINTMENTS_KEY,
    table: APPOINTMENT_TYPE,
    formatMessage: (count) => plural(count, { one: 'Appointment deleted', other: '# appointments deleted' }),
  });
}
