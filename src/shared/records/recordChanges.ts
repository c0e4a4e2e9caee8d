import type { RecordRow } from '@/src/shared/database/RecordType';
import { DEFAULT_SETTINGS, type Preferences } from '@/src/shared/settings/settings';
import type { RecordCounts } from './recordCounts';
import { mapRecordTypes, type RecordSet } from './recordTypes';

export type ChangeKind = 'added' | 'updated' | 'deleted';

/** The single values that a restore can change, by the name under which the user is told of them. */
function getNamedValues({ pregnancy, settings }: RecordSet): Record<ValueName, unknown> {
  const { heightCm, prePregnancyWeightKg, weightUnit, referenceBandsVisible } = {
    ...DEFAULT_SETTINGS,
    ...settings,
  };
  return {
    dueDate: pregnancy?.dueDate ?? null,
    lmpDate: pregnancy?.lmpDate ?? null,
    outcome: pregnancy?.outcome ? `${pregnancy.outcome} ${pregnancy.endDate}` : null,
    heightCm,
    prePregnancyWeightKg,
    weightUnit,
    referenceBandsVisible,
  };
}

export type ValueName = 'dueDate' | 'lmpDate' | 'outcome' | keyof Preferences;

export type RecordChanges = Record<ChangeKind, { counts: RecordCounts; valueNames: ValueName[] }>;

function getValueChange(before: unknown, after: unknown): ChangeKind | null {
  if (before === after) return null;
  if (before === null) return 'added';
  return after === null ? 'deleted' : 'updated';
}

/** Timestamps and a photo's position are no content of the row that holds them. */
const IGNORED_COLUMNS = ['createdAt', 'updatedAt', 'order'];

function listRowChanges(beforeRows: RecordRow[], afterRows: RecordRow[]): (ChangeKind | null)[] {
  const unmatchedRows = new Map(beforeRows.map((row) => [row.id, row]));
  const changes = afterRows.map((row): ChangeKind | null => {
    const beforeRow = unmatchedRows.get(row.id);
    if (!beforeRow) return 'added';
    unmatchedRows.delete(row.id);
    const isChanged = (column: string): boolean =>
      !IGNORED_COLUMNS.includes(column) && row[column] !== beforeRow[column];
    return Object.keys(row).some(isChanged) ? 'updated' : null;
  });
  return [...changes, ...Array.from(unmatchedRows, (): ChangeKind => 'deleted')];
}

export function compareRecordSets(before: RecordSet, after: RecordSet): RecordChanges {
  const rowChanges = mapRecordTypes((key) => listRowChanges(before[key], after[key]));
  const [beforeValues, afterValues] = [getNamedValues(before), getNamedValues(after)];
  const valueNames = Object.keys(beforeValues) as ValueName[];

  function collectChanges(kind: ChangeKind): RecordChanges[ChangeKind] {
    return {
      counts: mapRecordTypes((key) => rowChanges[key].filter((change) => change === kind).length),
      valueNames: valueNames.filter((name) => getValueChange(beforeValues[name], afterValues[name]) === kind),
    };
  }

  return {
    added: collectChanges('added'),
    updated: collectChanges('updated'),
    deleted: collectChanges('deleted'),
  };
}
