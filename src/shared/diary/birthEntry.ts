import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';

const BIRTH_ENTRY_NAME = 'birth';

/** The diary entry that holds the birth's photo and its story. */
export function getBirthEntryId(pregnancyId: string): string {
  return getSingletonId(pregnancyId, BIRTH_ENTRY_NAME);
}

export function isBirthEntryId(entryId: string): boolean {
  return entryId.endsWith(`:${BIRTH_ENTRY_NAME}`);
}
