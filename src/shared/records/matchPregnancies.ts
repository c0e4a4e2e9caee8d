import { fillMissingValues, isNewerRow, mergeVersionedRows } from '@/src/shared/database/versionedRows';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import type { Dating } from '@/src/shared/pregnancy/dating';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { SqlValue } from '@/src/shared/services/Sqlite';
import { listRows, replacePregnancyId } from './recordReferences';
import type { RecordLists } from './recordTypes';

const MAX_SAME_PREGNANCY_DAYS = 28;

export type MergeSide = 'local' | 'incoming';

export interface PregnancyAnswers {
  isSame: boolean;
  datingSide: MergeSide;
  outcomeSide: MergeSide;
}

/** The user's answers, by the id of the incoming pregnancy. */
export type MergeAnswers = Record<string, Partial<PregnancyAnswers>>;

/** An incoming pregnancy, the local one that it is or may be, and what the user is asked about the two. */
export interface PregnancyMatch {
  local: Pregnancy;
  incoming: Pregnancy;
  /** The user's answers, and the preselected ones for the rest. */
  answers: PregnancyAnswers;
  questions: (keyof PregnancyAnswers)[];
}

function countDaysApart(first: Pregnancy, second: Pregnancy): number {
  return Math.abs(countDaysBetween(first.dueDate, second.dueDate));
}

/** Returns local pregnancy ids by the id of an incoming one that shares a record, as after an earlier merge. */
function findLinkedIds(
  local: RecordLists,
  incoming: RecordLists,
): Map<SqlValue | undefined, SqlValue | undefined> {
  const localPregnancyIds = new Map(listRows(local).map((row) => [row.id, row.pregnancyId]));
  const sharedRows = listRows(incoming).filter(({ id }) => localPregnancyIds.get(id) !== undefined);
  return new Map(sharedRows.map((row) => [row.pregnancyId, localPregnancyIds.get(row.id)]));
}

function buildMatch(
  local: Pregnancy,
  incoming: Pregnancy,
  isKnownSame: boolean,
  given: Partial<PregnancyAnswers> = {},
): PregnancyMatch {
  const newerSide = isNewerRow(incoming, local) ? 'incoming' : 'local';
  const onlyOutcomeSide = local.outcome === null ? 'incoming' : 'local';
  const answers: PregnancyAnswers = {
    isSame: isKnownSame || countDaysApart(local, incoming) <= MAX_SAME_PREGNANCY_DAYS,
    datingSide: newerSide,
    // No default starts a countdown again.
    outcomeSide: local.outcome !== null && incoming.outcome !== null ? newerSide : onlyOutcomeSide,
    ...given,
  };
  const questions: PregnancyMatch['questions'] = isKnownSame ? [] : ['isSame'];
  if (answers.isSame && local.id !== incoming.id && local.dueDate !== incoming.dueDate)
    questions.push('datingSide');
  if (answers.isSame && (local.outcome !== incoming.outcome || local.endDate !== incoming.endDate))
    questions.push('outcomeSide');
  return { local, incoming, answers, questions };
}

/** Pairs each incoming pregnancy with at most one local one: the surest pairs first, and then the nearest. */
export function matchPregnancies(
  local: RecordLists,
  incoming: RecordLists,
  answers: MergeAnswers,
): PregnancyMatch[] {
  const linkedIds = findLinkedIds(local, incoming);

  /** A negative rank marks a pair that is known to be one pregnancy. */
  function getRank(localRow: Pregnancy, incomingRow: Pregnancy): number {
    if (localRow.id === incomingRow.id) return -3;
    if (linkedIds.get(incomingRow.id) === localRow.id) return -2;
    return countDaysApart(localRow, incomingRow) - 1;
  }

  const pairs = local.pregnancies
    .flatMap((localRow) =>
      incoming.pregnancies.map((incomingRow) => ({
        localRow,
        incomingRow,
        rank: getRank(localRow, incomingRow),
      })),
    )
    .sort((first, second) => first.rank - second.rank);
  const matches: PregnancyMatch[] = [];
  for (const { localRow, incomingRow, rank } of pairs) {
    if (matches.some((match) => match.local === localRow || match.incoming === incomingRow)) continue;
    matches.push(buildMatch(localRow, incomingRow, rank < 0, answers[incomingRow.id]));
  }
  return matches;
}

/** Gives the incoming pregnancies that are local ones the local ids, in their records too. */
export function adoptLocalIds(incoming: RecordLists, matches: PregnancyMatch[]): RecordLists {
  return matches
    .filter(({ answers }) => answers.isSame)
    .reduce((records, match) => replacePregnancyId(records, match.incoming.id, match.local.id), incoming);
}

/** Returns the one pregnancy that two copies make. */
export function mergePregnancyCopies(match: PregnancyMatch): Pregnancy {
  const { local, incoming, answers } = match;
  const merged = mergeVersionedRows(local, incoming);
  const { dueDate, basis, lmpDate, datingMethod, datingDate, embryoAgeDays, scanGestDay, cycleLengthDays } =
    match[answers.datingSide];
  const dating = {
    dueDate,
    basis,
    lmpDate,
    datingMethod,
    datingDate,
    embryoAgeDays,
    scanGestDay,
    cycleLengthDays,
  };
  const { outcome, endDate } = match[answers.outcomeSide];
  return {
    ...merged,
    ...fillMissingValues<Dating>(dating, merged),
    outcome,
    endDate,
    id: local.id,
    createdAt: local.createdAt,
  };
}
