import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { ClinicAppointment } from '@/src/shared/domain/records';
import {
  deleteAppointment,
  selectAppointments,
  upsertAppointment,
} from '@/src/shared/storage/appointmentRepository';
import { useStorageMutation, useStorageQuery } from './useStorage';
import { useUndoableDelete } from './useUndoableDelete';

const APPOINTMENTS_KEY = ['clinicAppointments'];

export function useAppointmentRecords(): UseQueryResult<ClinicAppointment[]> {
  return useStorageQuery(APPOINTMENTS_KEY, selectAppointments);
}

export function useSaveAppointment(): UseMutationResult<void, Error, ClinicAppointment> {
  return useStorageMutation([APPOINTMENTS_KEY], upsertAppointment);
}

export function useRemoveAppointment(): UseMutationResult<void, Error, ClinicAppointment> {
  return useUndoableDelete({
    queryKey: APPOINTMENTS_KEY,
    deleteRow: deleteAppointment,
    upsertRow: upsertAppointment,
    message: 'Appointment deleted',
  });
}
