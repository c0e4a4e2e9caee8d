import { t } from '@lingui/core/macro';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { getFailureCause } from './failureCause';

/** Returns the sentences that name the cause of `error` and say what to do. */
export function formatFailureAdvice(error: unknown): string {
  switch (getFailureCause(error)) {
    case 'diskFull':
      return t`Your phone is out of space. Free some, then try again.`;
    case 'damagedDatabase':
      return t`The file that holds your records is damaged. Close Tenmoon and open it again to get them back.`;
    case 'unknown':
      return t`Something went wrong in Tenmoon. Please try again.`;
  }
}

/** Follows `consequence`, a sentence that says what did not happen, with the advice for `error`. */
export function formatFailure(consequence: string, error: unknown): string {
  return joinSentences([consequence, formatFailureAdvice(error)]);
}
