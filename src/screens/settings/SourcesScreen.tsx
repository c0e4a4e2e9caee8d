import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Article, type ArticleTopic } from '@/src/components/articles/Article';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

const TOPICS: ArticleTopic[] = [
  {
    icon: 'calendar-heart',
    heading: msg`Due date`,
    body: msg`American College of Obstetricians and Gynecologists (ACOG), Committee Opinion 700, for the last period and embryo transfer. Common obstetric practice for conception, scans and cycle length.`,
  },
  {
    icon: 'flag-variant-outline',
    heading: msg`Trimesters and term`,
    body: msg`Trimesters follow ACOG. Term follows ACOG Committee Opinion 579.`,
  },
  {
    icon: 'stethoscope',
    heading: msg`Test windows`,
    body: msg`US and UK guidance. They vary by country, and your clinic’s schedule comes first.`,
  },
  {
    icon: 'ruler',
    heading: msg`Length`,
    body: msg`The NHS week-by-week guide. It measures head to bottom through week 19, and head to heel from week 20.`,
  },
  {
    icon: 'chart-bell-curve-cumulative',
    heading: msg`Estimated weight`,
    body: msg`World Health Organization fetal growth charts: Kiserud and others, PLOS Medicine, 2017. The band runs from the 10th to the 90th percentile, in weeks 14–40.`,
  },
  {
    icon: 'scale-bathroom',
    heading: msg`Your weight gain`,
    body: msg`Institute of Medicine, 2009, by body mass index before pregnancy. For twins it gives only a provisional total, so the graph has no band.`,
  },
];

export function SourcesScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t`Sources`} exit="back" />
      <Article
        introduction={t`These are general figures, not medical advice. Unless they say otherwise, they are for one baby. They have had no clinical review.`}
        topics={TOPICS}
      />
    </>
  );
}
