import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Article, type ArticleTopic } from '@/src/components/articles/Article';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

const TOPICS: ArticleTopic[] = [
  {
    icon: 'calendar-start-outline',
    heading: msg`It starts before conception`,
    body: msg`The day of conception is rarely known, so clinics count from the first day of the last period, about two weeks earlier. That is day 0, and the due date is day 280.`,
  },
  {
    icon: 'moon-waning-crescent',
    heading: msg`Ten months of four weeks`,
    body: msg`A pregnancy month here is exactly 28 days, so 280 days make ten of them. Month 1 is weeks 0–3, and month 10 is weeks 36–39. It is the same time as the familiar nine calendar months.`,
  },
  {
    icon: 'counter',
    heading: msg`Reading 24w5d`,
    body: msg`It means 24 full weeks and 5 days. Days run from 0 to 6, so the day after 24w6d is 25w0d.`,
  },
];

export function CountingGuideScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t`How weeks are counted`} exit="back" />
      <Article introduction={t`Tenmoon counts weeks and days the way your clinic does.`} topics={TOPICS} />
    </>
  );
}
