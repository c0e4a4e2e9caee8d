import type { RecordRow } from '@/src/shared/database/RecordType';
import { DEFAULT_SETTINGS, preferencesSchema, type Preferences } from '@/src/shared/settings/settings';
import type { RecordCounts } from './recordCounts';
import { mapRecordTypes, type RecordSet } from './recordTypes';

export type ChangeKind = 'added' | 'updated' | 'deleted';

const PREGNANCY_VALUE_NAMES = [
  'dueDate',
  'lmpDate',
  'endDate',
  'prePregnancyWeightKg',
  'activeBabies',
] as const;

/** The single values that a restore can change, which the user is told of by name. */
export type ValueName = (typeof PREGNANCY_VALUE_NAMES)[number] | keyof Preferences;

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

function listValueChanges(before: RecordSet, after: RecordSet): [ValueName, ChangeKind | null][] {
  const [beforeSettings, afterSettings] = [
    { ...DEFAULT_SETTINGS, ...before.settings },
    { ...DEFAULT_SETTINGS, ...after.settings },
  ];
  const settingChanges = preferencesSchema
    .keyof()
    .options.map((name): [ValueName, ChangeKind | null] => [
      name,
      getValueChange(beforeSettings[name], afterSettings[name]),
    ]);
  const pregnancyChanges = before.pregnancies.flatMap((beforeRow) => {
    const afterRow = after.pregnancies.find(({ id }) => id === beforeRow.id);
    return PREGNANCY_VALUE_NAMES.map((name): [ValueName, ChangeKind | null] => [
      name,
      getValueChange(beforeRow[name], afterRow?.[name] ?? null),
    ]);
  });
  return [...pregnancyChanges, ...settingChanges];
}

export function compareRecordSets(before: RecordSet, after: RecordSet): RecordChanges {
  const rowChanges = mapRecordTypes((key) => listRowChanges(before[key], after[key]));
  const valueChanges = listValueChanges(before, after);

  function collectChanges(kind: ChangeKind): RecordChanges[ChangeKind] {
    const counts = mapRecordTypes((key) => rowChanges[key].filter((change) => change === kind).length);
    const valueNames = [
      ...new Set(valueChanges.flatMap(([name, change]) => (change === kind ? [name] : []))),
    ];
    // The names say more about a changed pregnancy than its count does.
    const hasNamedChange = valueChanges.some(([name, change]) => change && !(name in DEFAULT_SETTINGS));
    return {
      counts: kind === 'updated' && hasNamedChange ? { ...counts, pregnancies: 0 } : counts,
      valueNames,
    };
  }

  return {
    added: collectChanges('added'),
    updated: collectChanges('updated'),
    deleted: collectChanges('deleted'),
  };
}
