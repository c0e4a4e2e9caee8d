import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPolicy, type PregnancyStatus } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { SummaryFact } from './ClinicSummary';

const DATING_DETAILS: Record<NonNullable<Pregnancy['datingMethod']>, MessageDescriptor | null> = {
  dueDate: null,
  lmp: msg`From the last period`,
  cycle: msg`From period and cycle`,
  transfer: msg`From the embryo transfer`,
  scan: msg`From a scan`,
  conception: msg`From conception`,
};

function buildGestationFact(pregnancy: Pregnancy & PregnancyStatus, today: IsoDate): SummaryFact | null {
  const { state, isBabyVisible } = getPregnancyPolicy(pregnancy);
  if (state === 'unfinished') return null;
  const { endDate } = pregnancy;
  const labels = { ongoing: t`Gestation today`, birth: t`Birth at`, loss: t`Ended at` };
  return {
    label: labels[state],
    value: capitalizeText(formatWeekLabel(pregnancy, endDate ?? today)),
    detail: joinDetails(
      endDate && formatMediumDate(endDate),
      isBabyVisible && hasTwins(pregnancy) && t`Twins`,
    ),
  };
}

/** The dates of the pregnancy. */
export function buildSummaryFacts(pregnancy: Pregnancy & PregnancyStatus, today: IsoDate): SummaryFact[] {
  const { dueDate, lmpDate, datingMethod, basis } = pregnancy;
  const datingDetail = DATING_DETAILS[datingMethod ?? basis];
  const dueDateFact = {
    label: t`Due date`,
    value: formatMediumDate(dueDate),
    detail: datingDetail ? t(datingDetail) : '',
  };
  return [
    buildGestationFact(pregnancy, today),
    getPregnancyPolicy(pregnancy).isDueDateVisible ? dueDateFact : null,
    lmpDate === null ? null : { label: t`Last period`, value: formatMediumDate(lmpDate), detail: '' },
  ].filter((fact) => fact !== null);
}
