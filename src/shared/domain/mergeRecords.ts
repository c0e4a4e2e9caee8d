import { mergeById, selectNewerRow } from './mergeById';
import { mergeDiary, type OverflowEntryOptions } from './mergeDiary';
import type { Pregnancy } from './records';
import type { RecordSet } from './recordSet';

export type PregnancySource = 'phone' | 'backup';

interface MergeOptions extends OverflowEntryOptions {
  /** The pregnancy to keep if the two conflict. */
  pregnancySource: PregnancySource;
}

/** Returns whether two separately created pregnancies disagree, so that no timestamp can decide between them. */
export function hasPregnancyConflict(phone: Pregnancy | null, incoming: Pregnancy | null): boolean {
  if (!phone || !incoming || phone.id === incoming.id) return false;
  return (
    phone.dueDate !== incoming.dueDate ||
    phone.outcome !== incoming.outcome ||
    phone.endDate !== incoming.endDate
  );
}

function mergePregnancy(
  phone: Pregnancy | null,
  incoming: Pregnancy | null,
  pregnancySource: PregnancySource,
): Pregnancy | null {
  if (!phone || !incoming) return phone ?? incoming;
  if (phone.id === incoming.id) return selectNewerRow(phone, incoming);
  return hasPregnancyConflict(phone, incoming) && pregnancySource === 'backup' ? incoming : phone;
}

/** Returns the phone's records after Merge. Merging the same `incoming` again changes nothing. */
export function mergeRecords(phone: RecordSet, incoming: RecordSet, options: MergeOptions): RecordSet {
  return {
    pregnancy: mergePregnancy(phone.pregnancy, incoming.pregnancy, options.pregnancySource),
    ...mergeDiary(phone, incoming, options),
    weights: mergeById(phone.weights, incoming.weights),
    appointments: mergeById(phone.appointments, incoming.appointments),
    settings: { ...incoming.settings, ...phone.settings },
  };
}
