import { msg } from '@lingui/core/macro';
import type { WeekText } from './WeekText';

export const FIRST_TRIMESTER_TEXTS: WeekText[] = [
  {
    week: 0,
    headline: msg`The count begins`,
    baby: {
      text: msg`Clinics count a pregnancy from the first day of the last period, because that day is easier to know than the day of conception. So the calendar starts about two weeks before a baby does.`,
      sourceIds: ['acog'],
    },
    mother: {
      text: msg`Looking back, this was most likely the week of your last period. Its first day is day 0, and your due date lies 280 days on.`,
      sourceIds: ['acog'],
    },
  },
  {
    week: 1,
    headline: msg`Counted, though not yet begun`,
    baby: {
      text: msg`Conception is still about a week away. These days belong to the 40 weeks all the same, which is why the count always runs some two weeks ahead of a baby’s own age.`,
      sourceIds: ['acog'],
    },
    mother: {
      text: msg`The count assumes a cycle of 28 days. If yours is longer or shorter, your due date moves by as many days, and Tenmoon can allow for that.`,
      sourceIds: ['acog'],
    },
  },
  {
    week: 2,
    headline: msg`Conception comes around now`,
    baby: {
      text: msg`About 14 days into the count, the story really starts. From conception to the due date is 266 days, or 38 weeks.`,
      sourceIds: ['acog'],
    },
    mother: {
      text: msg`You may know the very day, or have no idea of it. After IVF the count is exact: a five-day embryo is transferred at 2 weeks 5 days.`,
      sourceIds: ['acog'],
    },
  },
  {
    week: 3,
    headline: msg`The very first days`,
    baby: {
      text: msg`About a week has passed since conception, and everything is still too small to measure. Next comes implantation, the settling into the wall of the uterus.`,
      sourceIds: ['acog', 'mayoClinic'],
    },
    mother: {
      text: msg`Nothing shows from the outside, and the first missed period is still to come. This week closes the first of your ten four-week months.`,
      sourceIds: ['nhs', 'womensHealth', 'acog'],
    },
  },
  {
    week: 4,
    headline: msg`Settling in`,
    baby: {
      text: msg`Around now, implantation is under way. The outer cells will become the placenta. Until it is ready, a tiny yolk sac does the feeding, and a sac of fluid makes a cushion.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Your period stops, and that may be the only sign. From the outside nothing has changed: a first pregnancy rarely shows before week 12.`,
      sourceIds: ['womensHealth', 'nhs'],
    },
  },
  {
    week: 5,
    headline: msg`A heart starts to take shape`,
    baby: {
      text: msg`Three thin layers of cells hold the beginnings of every organ. At about this time the brain and spinal cord are forming, and so is the start of a heart.`,
      sourceIds: ['mayoClinic', 'nhs', 'womensHealth'],
    },
    mother: {
      text: msg`The pregnancy hormone hCG is climbing fast. Many women do not know yet that they are pregnant, so you may be among the early ones.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
  },
  {
    week: 6,
    headline: msg`Buds where arms and legs will be`,
    baby: {
      text: msg`The body is curled like the letter C, with small buds for limbs and the first hints of eyes and ears. The neural tube, which becomes the brain and spinal cord, is closing about now.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`Nausea may arrive, and despite the name morning sickness it can come at any hour. You may also be more tired than you expected. Be gentle with yourself.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 7,
    headline: msg`The brain is growing fast`,
    baby: {
      text: msg`The brain is growing quickly in these days. Two small pits mark where the nostrils will be, the retinas are beginning, and the arm buds look like little paddles.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`Your body is making more blood: up to half as much again by the end of the pregnancy. You may find that you are thirstier.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 8,
    headline: msg`Fingers are beginning`,
    baby: {
      text: msg`A face is coming together, with a nose and an upper lip. Around this time fingers begin, the arms are a little ahead of the legs, and the curled body starts to straighten.`,
      sourceIds: ['mayoClinic', 'womensHealth', 'nhs'],
    },
    mother: {
      text: msg`You may need the bathroom more often. Tiredness and nausea can still be with you, which is a lot to carry while so little shows.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 9,
    headline: msg`Elbows, eyelids and toes`,
    baby: {
      text: msg`Small details are arriving: eyelids form, elbows appear and toes begin. Inside, the main organs are all developing.`,
      sourceIds: ['nhs', 'mayoClinic'],
    },
    mother: {
      text: msg`Your breasts may be larger by now, and your waist a little thicker. Your clothes may notice before anyone else does.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 10,
    headline: msg`Small, jerky movements`,
    baby: {
      text: msg`The head is rounder, the elbows can bend, and fingers and toes are losing their webbing. A scan at about this time may catch small, jerky movements.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`The hormone progesterone relaxes the muscles of your gut. That can bring bloating, gas and heartburn.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 11,
    headline: msg`Buds for future teeth`,
    baby: {
      text: msg`The head makes up about half of the whole length. Tooth buds are appearing, and the liver is making red blood cells. There is movement too, though you cannot feel it yet.`,
      sourceIds: ['mayoClinic', 'nhs'],
    },
    mother: {
      text: msg`The ligaments around your uterus are stretching to make room, and you may feel that as an ache.`,
      sourceIds: ['nhs'],
    },
    warning: {
      text: msg`Strong pain needs prompt care. Call your midwife or doctor right away.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 12,
    headline: msg`A hand that can make a fist`,
    baby: {
      text: msg`The face has a clearer profile, and a tiny hand can close into a fist. The skeleton is starting to harden, and fingernails begin now or in the weeks ahead.`,
      sourceIds: ['mayoClinic', 'womensHealth', 'nhs'],
    },
    mother: {
      text: msg`The placenta has probably taken over the work of the yolk sac. If you have felt sick, that may start to ease, and food may appeal again.`,
      sourceIds: ['nhs'],
    },
  },
  {
    week: 13,
    headline: msg`Learning to swallow`,
    baby: {
      text: msg`By about now a baby swallows the surrounding fluid, and may be starting to make urine. The skull and long bones are hardening, under skin so thin that it is see-through.`,
      sourceIds: ['mayoClinic'],
    },
    mother: {
      text: msg`You might see a small bump. As your uterus rises, it presses less on your bladder. This is the last week of your first trimester.`,
      sourceIds: ['nhs', 'acog'],
    },
  },
];
