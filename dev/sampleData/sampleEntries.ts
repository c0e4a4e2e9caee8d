import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { SceneName } from './samplePhotos';

export type SampleEntry = [date: IsoDate, title: string, body: string, scenes: SceneName[]];

function repeatScene(sceneName: SceneName, count: number): SceneName[] {
  return Array.from({ length: count }, () => sceneName);
}

export const SAMPLE_ENTRIES: SampleEntry[] = [
  [
    '2025-02-08',
    'Two lines',
    'I took three tests to be sure, then sat on the edge of the bath for a long time.',
    [],
  ],
  ['2025-02-14', 'Our secret', 'Flowers on the table, and nobody else knows why.', repeatScene('flowers', 3)],
  ['2025-02-22', '', 'Toast is the only food. I have made my peace with it.', []],
  ['2025-02-28', 'The before picture', 'Nothing to see yet. Same wall, every other Friday.', ['belly']],
  [
    '2025-03-04',
    'A heartbeat',
    'A flicker the size of a grain of rice, at 164 beats a minute.',
    repeatScene('ultrasound', 4),
  ],
  [
    '2025-03-09',
    'Sea air',
    'The first day without nausea. We drove to the coast and ate chips.',
    repeatScene('sea', 6),
  ],
  ['2025-03-14', 'Ten weeks', 'Asleep by eight, every night.', ['belly']],
  ['2025-03-22', 'Mum guessed', 'I turned down coffee and she burst into tears.', repeatScene('flowers', 4)],
  ['2025-03-28', 'Twelve weeks', 'The top button has resigned.', ['belly']],
  [
    '2025-03-31',
    'Nuchal scan',
    'Hiccups all the way through, so it took an hour. All is well.',
    repeatScene('ultrasound', 5),
  ],
  [
    '2025-04-05',
    'Telling everyone',
    'So many phone calls. My cheeks hurt from smiling.',
    repeatScene('flowers', 5),
  ],
  ['2025-04-11', 'Second trimester', 'Hungry again, and awake after dinner.', ['belly']],
  ['2025-04-13', 'A long walk', 'Along the cliffs and back, with two stops for cake.', repeatScene('sea', 6)],
  [
    '2025-04-19',
    'Hand-me-downs',
    'A whole box from my sister. Was anyone ever this small?',
    repeatScene('clothes', 6),
  ],
  ['2025-04-25', 'Sixteen weeks', 'Someone offered me a seat on the bus.', ['belly']],
  [
    '2025-04-29',
    'A quick look',
    'An extra scan, just to be safe. Fast asleep with crossed ankles.',
    repeatScene('ultrasound', 3),
  ],
  ['2025-05-03', 'Weekend away', 'Slept late, swam once, read a whole book.', repeatScene('sea', 6)],
  ['2025-05-06', 'Was that you?', 'Like a bubble popping, low on the left, in the middle of a meeting.', []],
  ['2025-05-09', 'Eighteen weeks', 'First trousers with a stretchy top. I am never going back.', ['belly']],
  [
    '2025-05-11',
    'The garden woke up',
    'Planted sweet peas. They should still be out in October.',
    repeatScene('flowers', 6),
  ],
  ['2025-05-17', 'Market finds', 'We said we would only look.', repeatScene('clothes', 6)],
  ['2025-05-23', 'Halfway', 'Twenty weeks behind us, and twenty to go.', ['belly', 'flowers', 'flowers']],
  [
    '2025-05-26',
    'It’s a girl',
    'Four chambers, two kidneys, ten toes.\n\nWe had agreed not to ask, and then both asked at once.',
    repeatScene('ultrasound', 6),
  ],
  ['2025-05-30', 'Kicks at breakfast', 'Orange juice does it every time.', ['belly']],
  ['2025-06-01', '', '', repeatScene('sea', 6)],
  ['2025-06-06', 'Twenty-two weeks', 'I can still see my feet if I lean.', ['belly']],
  [
    '2025-06-08',
    'Picnic',
    'Getting down on the blanket was easy. Getting up took two people.',
    repeatScene('flowers', 6),
  ],
  [
    '2025-06-10',
    'First present',
    'It came in the post with no card, but I know the handwriting.',
    repeatScene('clothes', 4),
  ],
  ['2025-06-14', 'Last swim of spring', 'Weightless for twenty minutes.', repeatScene('sea', 3)],
  [
    '2025-06-17',
    '3 a.m.',
    'You are awake, so I am awake. I have been trying out names on you in the dark.',
    [],
  ],
  ['2025-06-20', 'Six months done', 'The green dress still fits. Only just.', ['belly']],
  [
    '2025-06-23',
    'She waved at us',
    'A whole hand, all five fingers, right in the middle of the scan. The sonographer laughed and printed an extra copy.',
    ['ultrasound', 'belly'],
  ],
];
