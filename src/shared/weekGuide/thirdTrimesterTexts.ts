import { msg } from '@lingui/core/macro';
import type { WeekText } from './WeekText';

export const THIRD_TRIMESTER_TEXTS: WeekText[] = [
  {
    week: 28,
    headline: msg`Practicing to breathe`,
    baby: {
      text: msg`The eyelids can partly open, and the heart beats about 140 times a minute. At around this time the brain can direct breathing movements and control body temperature.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`The third trimester begins. It can bring heartburn, a strained back and puffy ankles.`,
      sourceIds: ['nhs', 'womensHealth', 'acog'],
    },
    warning: {
      text: msg`Sudden or extreme swelling is a warning sign. Call your midwife or doctor right away.`,
      sourceIds: ['nhs', 'womensHealth', 'cdc'],
    },
    twins: {
      text: msg`From about weeks 28 to 32, twins tend to grow more slowly than a single baby. Your own scans say more than any typical figure.`,
      sourceIds: ['twinGrowth'],
    },
  },
  {
    week: 29,
    headline: msg`Kicks, stretches and grasps`,
    baby: {
      text: msg`There is kicking and stretching, and small hands are making grasping movements. The organs are maturing while fat builds up.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Sleep may be harder to come by, and you may get a little breathless.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`If you have trouble breathing, get care right away.`,
      sourceIds: ['cdc'],
    },
  },
  {
    week: 30,
    headline: msg`Eyes wide open`,
    baby: {
      text: msg`The eyes can open wide, and there may be a good head of hair already. By about now the bone marrow is making red blood cells.`,
      sourceIds: ['mayoClinic'],
    },
    mother: {
      text: msg`Your nights may be broken, and your dreams vivid or unsettling. If one stays with you, your diary is open at any hour.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 31,
    headline: msg`Plumper by the day`,
    baby: {
      text: msg`Most of the major development is done, and now weight comes on quickly. The body is plumper, with fewer wrinkles.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your bump is still growing, and trips to the bathroom may be more frequent again.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 32,
    headline: msg`Storing up for later`,
    baby: {
      text: msg`Iron and calcium are being stored away. Toenails can be seen, and the soft lanugo starts to shed. A single baby is usually head down by about now.`,
      sourceIds: ['womensHealth', 'mayoClinic', 'nhsInform'],
    },
    mother: {
      text: msg`Your walk may be turning into a waddle. The movements you feel level off around this time, but they do not become fewer.`,
      sourceIds: ['nhs', 'nhsLincolnshire'],
    },
    warning: {
      text: msg`If movements slow, stop or change, call right away, day or night.`,
      sourceIds: ['nhsLincolnshire', 'nhsBirmingham'],
    },
    twins: {
      text: msg`Twins who share one sac are often born from 32 to 34 weeks. Your care team sets the date with you.`,
      sourceIds: ['twinTiming'],
    },
  },
  {
    week: 33,
    headline: msg`Noticing the light`,
    baby: {
      text: msg`By about now the pupils react to light. The bones are hardening, all but the skull, which stays flexible.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`You may feel your belly tighten, without pain, for 20 to 30 seconds. These are practice tightenings.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`If tightenings hurt or come regularly, call your midwife or doctor right away.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 34,
    headline: msg`Curled up snugly`,
    baby: {
      text: msg`Knees are drawn up to the chest these days. The fingernails have grown all the way to the fingertips.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`At some point between now and labor, a baby moves lower, which can bring you some relief. It does not tell you when the birth will be.`,
      sourceIds: ['nhs', 'nhsWales'],
    },
    twins: {
      text: msg`Twins who share a placenta but not a sac are often born from 34 to 37 weeks. Ask your care team what they plan for yours.`,
      sourceIds: ['twinTiming'],
    },
  },
  {
    week: 35,
    headline: msg`Chubby arms and legs`,
    baby: {
      text: msg`The skin is smoother, and arms and legs are getting chubby. All that fat has a job: it will hold in warmth after the birth.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your breasts may leak a little colostrum, the early milk. Your body is getting ready, too.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
    twins: {
      text: msg`About 6 in 10 twins are born before 37 weeks, so this is a good time to have your bag by the door.`,
      sourceIds: ['twinsTrust'],
    },
  },
  {
    week: 36,
    headline: msg`Lungs nearly ready`,
    baby: {
      text: msg`By about now the lungs could probably breathe without help. The coat of vernix is thicker, and there is little spare room in the sac.`,
      sourceIds: ['nhs', 'womensHealth', 'mayoClinic'],
    },
    mother: {
      text: msg`If a single baby is not head down, you may be offered a procedure to turn them, called ECV. Your midwife or doctor can talk it through with you.`,
      sourceIds: ['nhs'],
    },
    twins: {
      text: msg`A twin pregnancy lasts a little over 36 weeks on average. Your care team will talk with you about how and when yours are born.`,
      sourceIds: ['twinsTrust'],
    },
  },
];
