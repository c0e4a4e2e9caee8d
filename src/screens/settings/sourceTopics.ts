import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/src/components/text/Icon';
import { FACT_SOURCES, type Citation } from '@/src/shared/weekGuide/factSources';

interface SourceTopic {
  icon: IconName;
  heading: MessageDescriptor;
  citations: Citation[];
}

/** Every health figure and text of the app. docs/sources.md lists the same sources. */
export const SOURCE_TOPICS: SourceTopic[] = [
  {
    icon: 'calendar-heart',
    heading: msg`Dates`,
    citations: [
      {
        publisher: msg`American College of Obstetricians and Gynecologists (ACOG)`,
        detail: msg`Committee Opinion 700, for the date from a last period or an embryo transfer. Committee Opinion 579, for term. Trimesters follow ACOG too.`,
      },
      { publisher: msg`Common obstetric practice`, detail: msg`For conception, scans and cycle length.` },
      {
        publisher: msg`US and UK guidance`,
        detail: msg`For test windows. They vary by country, and your clinic’s schedule comes first.`,
      },
    ],
  },
  { icon: 'book-open-variant', heading: msg`Week guide`, citations: Object.values(FACT_SOURCES) },
  {
    icon: 'ruler',
    heading: msg`Length and weight`,
    citations: [
      {
        publisher: msg`NHS week-by-week guide`,
        detail: msg`Length, head to bottom through week 19, and head to heel from week 20. The comparisons are Tenmoon’s own.`,
      },
      {
        publisher: msg`World Health Organization`,
        detail: msg`Fetal growth charts: Kiserud and others, PLOS Medicine, 2017. The typical weight is the median. The band runs from the 10th to the 90th percentile, in weeks 14–40.`,
      },
      {
        publisher: msg`Institute of Medicine`,
        detail: msg`Your weight gain, by body mass index before pregnancy, 2009. For twins it gives only a provisional total, so the graph has no band.`,
      },
    ],
  },
  {
    icon: 'earth',
    heading: msg`Japan`,
    citations: [
      {
        publisher: msg`Japan Society of Obstetrics and Gynecology (JSOG)`,
        detail: msg`Its guide to total weight gain, 2021, as published by the National Institute of Health and Nutrition.`,
      },
      { publisher: msg`Children and Families Agency`, detail: msg`The standard schedule of checkups.` },
      {
        publisher: msg`Labor Standards Act, Article 65`,
        detail: msg`Leave before and after the birth, as labor law guides explain it.`,
      },
      {
        publisher: msg`Japanese reference and consumer guides`,
        detail: msg`Term, the Day of the Dog, and the rules of JAL and ANA as of 2020.`,
      },
    ],
  },
  {
    icon: 'phone-outline',
    heading: msg`Warning signs`,
    citations: [
      FACT_SOURCES.cdc,
      FACT_SOURCES.nhsBirmingham,
      { publisher: msg`NHS Lothian`, detail: msg`Signs of pre-eclampsia, 2023.` },
      { publisher: msg`MAMA Academy`, detail: msg`Call the Midwife, for signs in early pregnancy.` },
      {
        publisher: msg`US National Institutes of Health (NICHD)`,
        detail: msg`Symptoms of preterm labor.`,
      },
    ],
  },
  {
    icon: 'foot-print',
    heading: msg`Movements`,
    citations: [
      FACT_SOURCES.nhsLincolnshire,
      FACT_SOURCES.nhsBirmingham,
      {
        publisher: msg`Royal College of Obstetricians and Gynaecologists (RCOG)`,
        detail: msg`Green-top Guideline 57, 2011, on reduced movements. It does not cover twins.`,
      },
      {
        publisher: msg`Northfield Hospital`,
        detail: msg`Counting to ten within two hours, a method attributed to ACOG.`,
      },
    ],
  },
  {
    icon: 'timer-outline',
    heading: msg`Contractions`,
    citations: [
      { publisher: msg`Kingston Maternity (NHS)`, detail: msg`When to call once labor may have started.` },
      {
        publisher: msg`Beth Israel Deaconess Hospital, Plymouth`,
        detail: msg`Five minutes apart, a minute long, for an hour: a US convention at term.`,
      },
      {
        publisher: msg`US National Institutes of Health (NICHD)`,
        detail: msg`Contractions before 37 weeks.`,
      },
    ],
  },
  {
    icon: 'heart-pulse',
    heading: msg`Blood pressure`,
    citations: [
      { publisher: msg`ACOG`, detail: msg`The levels 140/90 and 160/110, from its guidelines of 2019.` },
      { publisher: msg`NHS Lothian`, detail: msg`Hypertension in pregnancy, 2023.` },
    ],
  },
  {
    icon: 'bag-suitcase-outline',
    heading: msg`Planning`,
    citations: [
      { publisher: msg`GOV.UK`, detail: msg`UK maternity leave: its guide and its calculator.` },
      {
        publisher: msg`Ryanair, British Airways and RCOG`,
        detail: msg`Typical rules for flying. Each airline sets its own.`,
      },
      {
        publisher: msg`Liverpool Women’s NHS and NCT`,
        detail: msg`The hospital bag, with a few items from a consumer checklist.`,
      },
    ],
  },
];
