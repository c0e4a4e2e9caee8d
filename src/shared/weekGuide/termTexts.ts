import { msg } from '@lingui/core/macro';
import type { Passage, WeekText } from './WeekText';

const LATE_TWINS_PASSAGE: Passage = {
  text: msg`This page is for one baby. Twins are seldom born later than 38 weeks. If you have no date for the birth yet, call your care team today.`,
  sourceIds: ['nhs'],
};

export const TERM_TEXTS: WeekText[] = [
  {
    week: 37,
    headline: msg`A firm little grasp`,
    baby: {
      text: msg`The hands have a firm grasp, ready for your finger. The first stool, meconium, is waiting in the gut. About 95 in 100 single babies are head down by now.`,
      sourceIds: ['mayoClinic', 'nhsWales', 'nhs'],
    },
    mother: {
      text: msg`In a first pregnancy the bump may drop, now or not until labor, and you may feel more pressure in your pelvis. Your nipples may leak.`,
      sourceIds: ['nhsWales'],
    },
    twins: {
      text: msg`This page is for one baby. Twin pregnancies seldom go past 38 weeks, so follow the plan that your care team has made with you.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 38,
    headline: msg`The finishing touches`,
    baby: {
      text: msg`Most of the lanugo has gone, and the toenails reach the tips of the toes. Head and belly measure about the same around.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`Labor usually starts somewhere from week 38 to week 42. A planned cesarean is usually from week 39.`,
      sourceIds: ['nhsWales', 'nhs'],
    },
    twins: LATE_TWINS_PASSAGE,
  },
  {
    week: 39,
    headline: msg`Ready for the outside`,
    baby: {
      text: msg`The organs are ready to work on their own. A tougher new skin has formed, and fat is still being added.`,
      sourceIds: ['womensHealth', 'nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`Your cervix softens and thins as the birth comes closer. The plug of mucus that sealed it may come away, which is called a show.`,
      sourceIds: ['womensHealth', 'nhs'],
    },
    warning: {
      text: msg`If you have any bleeding, call your midwife or doctor right away.`,
      sourceIds: ['nhs', 'nhsBirmingham'],
    },
    twins: LATE_TWINS_PASSAGE,
  },
  {
    week: 40,
    headline: msg`The week of your due date`,
    baby: {
      text: msg`Babies come in a wide range of sizes, so yours may be well above or below these figures. The pattern of movement that you know should carry on.`,
      sourceIds: ['mayoClinic', 'womensHealth', 'nhs'],
    },
    mother: {
      text: msg`Here is the date you have been counting toward. It is an estimate, and babies arrive both before and after it.`,
      sourceIds: ['mayoClinic'],
    },
    warning: {
      text: msg`If movements slow or stop, call right away, day or night.`,
      sourceIds: ['nhs', 'nhsBirmingham'],
    },
    twins: LATE_TWINS_PASSAGE,
  },
  {
    week: 41,
    headline: msg`A little longer`,
    baby: {
      text: msg`The vernix has mostly gone, so the skin may be dry or peel after the birth. A newborn’s genitals can look swollen for a short while.`,
      sourceIds: ['nhs', 'nhsWales'],
    },
    mother: {
      text: msg`Many pregnancies go past the due date, and the days can feel long. Your midwife or doctor will talk with you about a membrane sweep, monitoring or inducing labor.`,
      sourceIds: ['nhs', 'nhsWales'],
    },
    warning: {
      text: msg`Keep paying attention to movements. If they slow, stop or change, call right away.`,
      sourceIds: ['nhsLincolnshire'],
    },
    twins: LATE_TWINS_PASSAGE,
  },
  {
    week: 42,
    headline: msg`Stay close to your care team`,
    baby: {
      text: msg`A baby born now may have dry skin, with the vernix worn away. Movements should not slow down, however late it is.`,
      sourceIds: ['nhs', 'nhsLincolnshire'],
    },
    mother: {
      text: msg`Labor has usually started by now. If it has not, you will be offered an induction, or closer monitoring if you choose not to have one.`,
      sourceIds: ['nhsWales'],
    },
    warning: {
      text: msg`Most babies stay well, but the risk of stillbirth is higher past 42 weeks. Talk with your midwife or doctor today, and call right away if movements change.`,
      sourceIds: ['nhsWales', 'nhsLincolnshire'],
    },
    twins: LATE_TWINS_PASSAGE,
  },
];
