import { t } from '@lingui/core/macro';
import { formatStopwatch } from '@/src/shared/dates/instantText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { EARLY_TERM_WEEK } from '@/src/shared/pregnancy/gestation';
import { CONTRACTION_TYPE } from './contractionRecord';
import type { ContractionAdvice, ContractionSummary } from './contractionRules';

export function formatSeconds(secondCount: number): string {
  const seconds = formatInteger(secondCount);
  return t`${seconds} s`;
}

export function formatInterval(secondCount: number): string {
  const interval = formatStopwatch(secondCount);
  return t`${interval} apart`;
}

/** "3 contractions, 5:30 apart, 50 s long" */
export function formatContractionSummary({
  count,
  meanIntervalSeconds,
  meanDurationSeconds,
}: ContractionSummary): string {
  const duration = meanDurationSeconds === null ? '' : formatSeconds(meanDurationSeconds);
  return joinLabels(
    CONTRACTION_TYPE.formatCount(count),
    meanIntervalSeconds !== null && formatInterval(meanIntervalSeconds),
    duration && t`${duration} long`,
  );
}

export function formatContractionAdvice(advice: ContractionAdvice, week: number): string {
  switch (advice) {
    case 'watersBroke':
      return t`Your waters have broken. Call now, if you haven’t yet.`;
    case 'longContraction':
      return t`A contraction lasted over two minutes. Call now.`;
    case 'frequent':
      return week < EARLY_TERM_WEEK
        ? t`You are having regular contractions before 37 weeks. Call now.`
        : t`Your contractions are coming regularly. Call now.`;
    case 'preterm':
      return t`Before 37 weeks, regular contractions mean calling now. Do not wait to time them.`;
    case 'term':
      return t`Call if you think labor has started, and at once if you bleed or feel less movement.`;
  }
}
