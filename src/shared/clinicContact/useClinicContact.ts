import { t } from '@lingui/core/macro';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { selectFirstRow } from '@/src/shared/database/sql';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { usePregnancyQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { CLINIC_CONTACT_TYPE, type ClinicContact } from './clinicContactRecord';
import { getDialableNumber } from './phoneNumber';

const CLINIC_CONTACT_KEY = ['clinicContact'];

function selectClinicContact(database: SqlConnection, pregnancyId: string): Promise<ClinicContact | null> {
  return selectFirstRow(database, 'SELECT * FROM clinic_contact WHERE pregnancyId = ?', [pregnancyId]);
}

export const CLINIC_CONTACT_QUERY = { queryKey: CLINIC_CONTACT_KEY, selectData: selectClinicContact };

export function useClinicContact(): UseQueryResult<ClinicContact | null> {
  return usePregnancyQuery(CLINIC_CONTACT_QUERY);
}

export function useSaveClinicContact(): UseMutationResult<void, Error, RowFields<ClinicContact>> {
  return useSaveRecord(CLINIC_CONTACT_KEY, CLINIC_CONTACT_TYPE);
}

export function useDeleteClinicContact(): UseMutationResult<void, Error, ClinicContact> {
  return useUndoableDelete({
    queryKey: CLINIC_CONTACT_KEY,
    table: CLINIC_CONTACT_TYPE,
    formatMessage: () => t`Number removed`,
  });
}

/** Returns a function that dials `phoneNumber`, and shows the number on a device that cannot call. */
export function useDialNumber(): (phoneNumber: string) => void {
  const { dialer } = useServices();
  return (phoneNumber) => {
    dialer
      .dialNumber(getDialableNumber(phoneNumber) ?? phoneNumber)
      .catch(() => showToast(t`This device couldn’t make the call. Dial ${phoneNumber} on a phone.`));
  };
}
