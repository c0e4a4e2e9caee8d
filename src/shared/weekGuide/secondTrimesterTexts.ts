import { msg } from '@lingui/core/macro';
import type { WeekText } from './WeekText';

export const SECOND_TRIMESTER_TEXTS: WeekText[] = [
  {
    week: 14,
    headline: msg`A little neck appears`,
    baby: {
      text: msg`The neck is becoming more distinct, and the spleen has joined in making red blood cells. A baby’s sex becomes apparent around now or in the coming weeks.`,
      sourceIds: ['mayoClinic'],
    },
    mother: {
      text: msg`Welcome to the second trimester. For many women nausea and tiredness fade about now, and appetite comes back.`,
      sourceIds: ['nhs', 'nhsInform', 'acog'],
    },
  },
  {
    week: 15,
    headline: msg`A pattern for future hair`,
    baby: {
      text: msg`The pattern in which hair will grow is forming on the scalp, and the bones keep developing. A soft down called lanugo starts to appear, now or over the next weeks.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`As your bump grows, your balance will change with it. You may notice aches in your back, groin or thighs.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 16,
    headline: msg`Making faces`,
    baby: {
      text: msg`Expressions come and go at random, and the eyes can make slow movements. The ears are close to their final position, and arms and legs are moving more in step.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`You have probably gained some weight. The first movements are usually felt between weeks 16 and 24, so a lovely moment lies somewhere ahead.`,
      sourceIds: ['nhs', 'nhsLincolnshire'],
    },
  },
  {
    week: 17,
    headline: msg`Rolling and turning`,
    baby: {
      text: msg`These are active days, full of rolls and turns. At the tips of the toes, nails are beginning.`,
      sourceIds: ['mayoClinic'],
    },
    mother: {
      text: msg`You may catch a faint movement and wonder whether that was it. The skin around your nipples may darken at about this time.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 18,
    headline: msg`Hearing may be starting`,
    baby: {
      text: msg`The ears now stand out from the head, and somewhere in these weeks hearing begins. Digestion is starting up, and the swallowing reflex is developing.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your blood pressure tends to be lower now, so standing up can leave you light-headed. Your breasts may have grown again.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`Dizziness or fainting is also a warning sign. Call your midwife or doctor right away.`,
      sourceIds: ['cdc'],
    },
  },
  {
    week: 19,
    headline: msg`A coat to protect the skin`,
    baby: {
      text: msg`A creamy coating called vernix is starting to protect the skin. The buds of adult teeth are forming already, years ahead of time. In girls, the uterus and vagina are taking shape.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your ligaments are looser, which leaves your back, knees and ankles with less support. A dark line may appear down your belly.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 20,
    headline: msg`Halfway to your due date`,
    baby: {
      text: msg`Vernix now covers the skin. Over these weeks a rhythm of sleeping and waking sets in, and a noise or your own movement may end a nap. From here, length is measured to the heel, so the figure jumps.`,
      sourceIds: ['nhs', 'womensHealth', 'mayoClinic'],
    },
    mother: {
      text: msg`Twenty weeks behind you, and twenty to your due date. You may feel fluttering by day, and cramps in your calves at night.`,
      sourceIds: ['mayoClinic', 'womensHealth', 'nhs'],
    },
  },
  {
    week: 21,
    headline: msg`Finding a thumb`,
    baby: {
      text: msg`By about now a baby can suck a thumb. Fine, soft lanugo has been spreading, and may cover the whole body.`,
      sourceIds: ['mayoClinic'],
    },
    mother: {
      text: msg`A time of fast growth is beginning. As your skin makes room, stretch marks may appear.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 22,
    headline: msg`Eyebrows and a little hair`,
    baby: {
      text: msg`Eyebrows and hair may be visible by now. Brown fat, the kind that makes heat, is forming, and practice breaths begin in the weeks to come. In boys, the testes start to move down.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Try a word or a hand on your belly: a flutter may follow. Some women notice darker patches on the face around this time.`,
      sourceIds: ['nhs', 'womensHealth'],
    },
  },
  {
    week: 23,
    headline: msg`Hiccups, and tiny fingerprints`,
    baby: {
      text: msg`The ridges that make fingerprints and footprints are forming in these weeks. Arms and legs are in proportion, the eyes make quick movements, and there may be hiccups.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your rib cage is widening, and your ribs may ache with it. You may be a little short of breath.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`Trouble breathing is a warning sign. Get care right away.`,
      sourceIds: ['cdc'],
    },
  },
  {
    week: 24,
    headline: msg`Starting to startle`,
    baby: {
      text: msg`Around now the skin is wrinkled and lets the light through, and a startle reflex is developing. From about this week, a baby born early has a chance of surviving with neonatal care.`,
      sourceIds: ['mayoClinic', 'womensHealth', 'nhs', 'nhsInform'],
    },
    mother: {
      text: msg`There is more of you to carry each week, and your ribs and back may ache.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`If you have felt no movement yet, contact your midwife or doctor now.`,
      sourceIds: ['nhsBirmingham'],
    },
  },
  {
    week: 25,
    headline: msg`Your voice may get an answer`,
    baby: {
      text: msg`By about now a baby may move at the sound of a familiar voice, such as yours, and jump at a loud noise. Most sleep is the kind with rapid eye movements.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`You may feel hiccups that are not your own. Your face, hands or feet may look puffy.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`Puffiness can be a sign of pre-eclampsia. Call your midwife or doctor and tell them.`,
      sourceIds: ['nhs', 'nhsBirmingham'],
    },
  },
  {
    week: 26,
    headline: msg`Eyes getting ready to open`,
    baby: {
      text: msg`The eyes open at some point between about now and week 28. The lungs are starting to make surfactant, which will help them fill with air.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`You may tire more easily, and be clumsier than you used to be. Give yourself a little more time and room.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 27,
    headline: msg`Filling out`,
    baby: {
      text: msg`Fat is gathering under the skin and smoothing it out. The nervous system goes on maturing, day by day.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`Your weight is rising, and bloating or constipation may come with it. This week ends your second trimester.`,
      sourceIds: ['nhs', 'acog'],
    },
  },
];
