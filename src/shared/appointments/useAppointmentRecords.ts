import { plural } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { usePregnancyQuery, type PregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { useServices } from '@/src/shared/services/useServices';
import { APPOINTMENT_TYPE, type ClinicAppointment } from './appointmentRecord';
import { selectAppointments, updateQuestions, type QuestionUpdate } from './appointmentRepository';

export const APPOINTMENTS_KEY = ['clinicAppointments'];

export const APPOINTMENTS_QUERY: PregnancyQuery<ClinicAppointment[]> = {
  queryKey: APPOINTMENTS_KEY,
  selectData: selectAppointments,
};

export function useAppointmentRecords(): UseQueryResult<ClinicAppointment[]> {
  return usePregnancyQuery(APPOINTMENTS_QUERY);
}

export function useSaveAppointment(): UseMutationResult<void, Error, RowFields<ClinicAppointment>> {
  return useSaveRecord(APPOINTMENTS_KEY, APPOINTMENT_TYPE);
}

export function useUpdateQuestions(): UseMutationResult<void, Error, QuestionUpdate> {
  const { clock } = useServices();
  return useStorageMutation([APPOINTMENTS_KEY], (database, update) =>
    updateQuestions(database, update, clock.getNow()),
  );
}

export function useDeleteAppointment(): UseMutationResult<void, Error, ClinicAppointment> {
  return useUndoableDelete({
    queryKey: APPOINTMENTS_KEY,
    table: APPOINTMENT_TYPE,
    formatMessage: (count) => plural(count, { one: 'Appointment deleted', other: '# appointments deleted' }),
  });
}
