import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CallNotice } from '@/src/components/care/CallNotice';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useToday } from '@/src/shared/dates/useToday';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { getGestationalAge, THIRD_TRIMESTER_WEEK } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

/** The first thing on the screen: a change in movement needs a call, and no count. */
export function MovementNotice(): ReactElement {
  const pregnancy = usePregnancy();
  const { week } = getGestationalAge(pregnancy.dueDate, useToday());
  const sentences = hasTwins(pregnancy)
    ? [
        t`If your babies move less than usual, or differently, call now. Do not wait for a count.`,
        t`A count cannot tell twins apart.`,
      ]
    : [t`If your baby moves less than usual, or differently, call now. Do not wait for a count.`];
  if (week < THIRD_TRIMESTER_WEEK) sentences.push(t`If you have felt no movement by 24 weeks, call too.`);
  return <CallNotice message={joinSentences(sentences)} />;
}
