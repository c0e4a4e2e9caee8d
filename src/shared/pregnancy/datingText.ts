import { t } from '@lingui/core/macro';
import type { DateRange } from '@/src/shared/dates/calendarDate';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { joinSentences } from '@/src/shared/i18n/formatList';
import type { DatingError, DatingMethod } from './dating';

function formatMethodRange(method: DatingMethod, range: DateRange): string {
  const firstDate = formatMediumDate(range.firstDate);
  const lastDate = formatMediumDate(range.lastDate);
  switch (method) {
    case 'dueDate':
      return t`For your due date, choose a date between ${firstDate} and ${lastDate}.`;
    case 'lmp':
    case 'cycle':
      return t`For your last period, choose a date between ${firstDate} and ${lastDate}.`;
    case 'transfer':
      return t`For the transfer, choose a date between ${firstDate} and ${lastDate}.`;
    case 'scan':
      return t`For the scan, choose a date between ${firstDate} and ${lastDate}.`;
    case 'conception':
      return t`For conception, choose a date between ${firstDate} and ${lastDate}.`;
  }
}

export function formatDatingError(method: DatingMethod, error: DatingError): string {
  if (error.range.firstDate > error.range.lastDate)
    return t`No date fits this way yet. Try again later, or choose another way.`;
  const request = formatMethodRange(method, error.range);
  return error.code === 'futureDate' ? joinSentences([t`That date is in the future.`, request]) : request;
}
