import { t } from '@lingui/core/macro';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import type { ShownWeight } from '@/src/shared/weights/shownWeights';
import type { ClinicSummary } from './ClinicSummary';
import { buildSummaryFacts } from './summaryFacts';
import { buildSummaryQuestions } from './summaryQuestions';
import {
  buildBabyWeightTable,
  buildMotherWeightTable,
  buildPressureTable,
  type TableContext,
} from './summaryTables';

/** The lines that fit below the dates on the shortest page. A section's heading takes two. */
const PAGE_LINE_COUNT = 38;
const HEADING_LINE_COUNT = 2;

/** Each list is sorted by date. The diary is no input, so nothing from it can reach the summary. */
interface SummaryRecords {
  readings: readonly BloodPressure[];
  motherWeights: readonly ShownWeight[];
  babyWeights: readonly ShownWeight[];
  appointments: readonly ClinicAppointment[];
}

/** Returns no more than fits one page. The questions get the lines that the tables leave. */
export function buildClinicSummary(
  records: SummaryRecords,
  context: TableContext,
  today: IsoDate,
): ClinicSummary {
  const isPast = ({ date }: { date: IsoDate }): boolean => date <= today;
  const tables = {
    bloodPressure: buildPressureTable(records.readings.filter(isPast), context),
    motherWeights: buildMotherWeightTable(records.motherWeights.filter(isPast), context),
    babyWeights: buildBabyWeightTable(records.babyWeights.filter(isPast), context),
  };
  const freeLineCount = Object.values(tables).reduce(
    (lineCount, table) => lineCount - (table ? table.rows.length + HEADING_LINE_COUNT : 0),
    PAGE_LINE_COUNT,
  );
  return {
    title: t`Pregnancy summary`,
    dateText: formatFullDate(today),
    facts: buildSummaryFacts(context.pregnancy, today),
    ...tables,
    questions: buildSummaryQuestions(records.appointments, today, freeLineCount - HEADING_LINE_COUNT),
  };
}
