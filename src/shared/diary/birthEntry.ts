/** The singleton name of the entry that holds the birth's photo and its story. */
export const BIRTH_ENTRY_NAME = 'birth';

export function isBirthEntryId(entryId: string): boolean {
  return entryId.endsWith(`:${BIRTH_ENTRY_NAME}`);
}
