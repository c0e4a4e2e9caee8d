import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface Citation {
  publisher: MessageDescriptor;
  /** The publication, and what Tenmoon takes from it. */
  detail: MessageDescriptor;
}

/** The sources of the week texts. The Sources screen lists every entry. */
export const FACT_SOURCES = {
  nhs: { publisher: msg`NHS`, detail: msg`Week-by-week guide to pregnancy.` },
  mayoClinic: {
    publisher: msg`Mayo Clinic`,
    detail: msg`Fetal development: the first, second and third trimester.`,
  },
  womensHealth: { publisher: msg`US Office on Women’s Health`, detail: msg`Stages of pregnancy.` },
  nhsWales: { publisher: msg`NHS 111 Wales`, detail: msg`Pregnancy guide, from week 37.` },
  nhsInform: { publisher: msg`NHS inform`, detail: msg`Pregnancy week by week.` },
  nhsLincolnshire: {
    publisher: msg`Northern Lincolnshire and Goole NHS`,
    detail: msg`Its leaflet on feeling movements.`,
  },
  nhsBirmingham: {
    publisher: msg`University Hospitals Birmingham NHS`,
    detail: msg`Its pages on movements and on when to call the midwife, 2022.`,
  },
  cdc: { publisher: msg`CDC`, detail: msg`Hear Her: urgent maternal warning signs.` },
  acog: {
    publisher: msg`ACOG`,
    detail: msg`How weeks and trimesters are counted, with common obstetric practice.`,
  },
  twinsTrust: { publisher: msg`Twins Trust`, detail: msg`Prematurity: when twins are born.` },
  twinGrowth: {
    publisher: msg`BMC Pregnancy and Childbirth`,
    detail: msg`An article of 2021 on growth charts for twins.`,
  },
  twinTiming: {
    publisher: msg`Seminars in Perinatology`,
    detail: msg`A review of 2011 on the timing of birth for twins.`,
  },
} satisfies Record<string, Citation>;

export type FactSourceId = keyof typeof FACT_SOURCES;
