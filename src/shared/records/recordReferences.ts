import type { RecordRow } from '@/src/shared/database/RecordType';
import { PREGNANCY_TYPE } from '@/src/shared/pregnancy/pregnancyRecord';
import type { SqlValue } from '@/src/shared/services/Sqlite';
import { buildRecordLists, RECORD_KEYS, RECORD_TYPES, type RecordLists } from './recordTypes';

/** Returns `records` without the rows whose pregnancy or parent is missing. */
export function dropOrphanRows(records: RecordLists): RecordLists {
  const idsByTable = new Map<string, Set<SqlValue | undefined>>();
  return buildRecordLists((key) => {
    const { name, parent } = RECORD_TYPES[key];
    const rows = (records[key] as RecordRow[]).filter(
      (row) =>
        (!('pregnancyId' in row) || idsByTable.get(PREGNANCY_TYPE.name)?.has(row.pregnancyId)) &&
        (!parent || idsByTable.get(parent.type.name)?.has(row[parent.column])),
    );
    idsByTable.set(name, new Set(rows.map(({ id }) => id)));
    return rows;
  });
}

/** Returns the pregnancy `pregnancyId` and its records alone. */
export function filterByPregnancy(records: RecordLists, pregnancyId: string): RecordLists {
  return dropOrphanRows({
    ...records,
    pregnancies: records.pregnancies.filter(({ id }) => id === pregnancyId),
  });
}

export function listRows(records: RecordLists): RecordRow[] {
  return RECORD_KEYS.flatMap((key): RecordRow[] => records[key]);
}

/** Replaces the pregnancy id `oldId` wherever it is an id or the start of a singleton's id. */
export function replacePregnancyId(records: RecordLists, oldId: string, newId: string): RecordLists {
  function replaceId([column, value]: [string, SqlValue]): [string, SqlValue] {
    const isReference =
      /^id$|Id$/.test(column) && typeof value === 'string' && `${value}:`.startsWith(`${oldId}:`);
    return [column, isReference ? newId + value.slice(oldId.length) : value];
  }
  return buildRecordLists((key) =>
    records[key].map((row: RecordRow) => Object.fromEntries(Object.entries(row).map(replaceId)) as RecordRow),
  );
}
