import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { getPrintDirectoryUri } from '@/src/shared/backup/temporaryFiles';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import { useLocalClock, useToday } from '@/src/shared/dates/useToday';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import { SHARE_OPTIONS } from '@/src/shared/services/shareOptions';
import { useServices } from '@/src/shared/services/useServices';
import { useSystemRegionCode } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useWeights } from '@/src/shared/weights/useWeights';
import { buildClinicSummary } from './buildClinicSummary';
import type { ClinicSummary } from './ClinicSummary';
import { getSummaryPageFormat, renderSummaryHtml } from './summaryHtml';

interface SummaryQuery {
  /** Undefined until every list has loaded, so that no summary lacks a section by accident. */
  summary: ClinicSummary | undefined;
  /** A query that failed, or else any. */
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

export function useClinicSummary(): SummaryQuery {
  const { today, uses24HourClock } = useLocalClock();
  const { weightUnit } = useSettings();
  const context = { pregnancy: usePregnancy(), getBabyLabel: useBabyLabel(), weightUnit, uses24HourClock };
  const queries = [
    useBloodPressures(),
    useWeights('mother'),
    useWeights('baby'),
    useAppointmentRecords(),
  ] as const;
  const [{ data: readings }, { data: motherWeights }, { data: babyWeights }, { data: appointments }] =
    queries;
  const records = readings &&
    motherWeights &&
    babyWeights &&
    appointments && { readings, motherWeights, babyWeights, appointments };
  return {
    summary: records && buildClinicSummary(records, context, today),
    query: queries.find(({ error }) => error) ?? queries[0],
  };
}

/** Prints the summary and opens the share sheet. The PDF stays in the cache until the next launch. */
export function useShareSummary(): UseMutationResult<void, Error, ClinicSummary> {
  const { fileSystem, printer, shareSheet } = useServices();
  const pageFormat = getSummaryPageFormat(useSystemRegionCode());
  const today = useToday();
  return useMutation({
    async mutationFn(summary: ClinicSummary) {
      const printedUri = await printer.printToPdf(renderSummaryHtml(summary), pageFormat);
      const uri = `${getPrintDirectoryUri(fileSystem)}/tenmoon-summary-${today}.pdf`;
      deletePathIfPresent(fileSystem, uri);
      await fileSystem.moveFile(printedUri, uri);
      await shareSheet.shareFile(uri, SHARE_OPTIONS.pdf);
    },
  });
}
