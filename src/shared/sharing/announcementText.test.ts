import { buildBaby } from '@/tests/support/builders';
import { buildAnnouncementText } from './announcementText';

function buildText(...babies) {
  return buildAnnouncementText(babies, '2025-10-03', { weightUnit: 'kg', uses24HourClock: true });
}

it('gives the name, the date and the figures', () => {
  const baby = buildBaby({ name: 'Hana', birthTime: '04:12', birthWeightGrams: 3240, birthLengthCm: 50 });

  expect(buildText(baby)).toEqual({
    heading: 'Hana',
    dateLine: 'Fri, Oct 3, 2025',
    figureLines: ['04:12 · 3,240 g · 50 cm'],
  });
});

it('has no figures for a birth without details', () => {
  expect(buildText(buildBaby())).toMatchObject({ heading: 'Little one', figureLines: [] });
});

it('names the twin that a line belongs to', () => {
  const twins = [buildBaby({ name: 'Pip' }), buildBaby({ babyNumber: 2, name: 'Dot', birthTime: '04:20' })];

  expect(buildText(...twins)).toMatchObject({ heading: 'Pip and Dot', figureLines: ['Dot · 04:20'] });
});
