import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import { buildBookDesign, buildPhotoDiary } from '@/tests/support/book';
import { buildBaby, buildPregnancy, PREGNANCY_ID } from '@/tests/support/builders';
import { findCoverPhoto } from './bookPhotos';
import { selectBookRecords } from './BookRecords';
import { formatMonthSpan } from './bookText';
import { buildBook } from './buildBook';

const PREFERENCES = { weightUnit: 'kg', babyDrawingVisible: true, uses24HourClock: true };
const BIRTH = { outcome: 'birth', endDate: '2025-10-03' };
const LOSS = { outcome: 'ended', endDate: '2025-06-24' };
const HANA = buildBaby({ name: 'Hana', birthTime: '04:12', birthWeightGrams: 3240, birthLengthCm: 50 });

const BELLY_ITEMS = ['2025-03-28', '2025-03-30', '2025-06-20'].map((date) => ({ date, kind: 'belly' }));
const BIRTH_ITEM = { id: 'pregnancy:birth', date: '2025-10-03' };

function buildRecords({ items = BELLY_ITEMS, pregnancy = {}, design = {}, babies = [] }) {
  const overrides = { pregnancy: buildPregnancy(pregnancy), babies, bookDesigns: [buildBookDesign(design)] };
  return selectBookRecords(buildPhotoDiary(items, overrides), PREGNANCY_ID);
}

function buildTestBook(options = {}, preferences = {}) {
  return buildBook(buildRecords(options), { ...PREFERENCES, ...preferences });
}

const listSectionIds = (options) => buildTestBook(options).sections.map(({ id }) => id);
const findSection = (id, options) => buildTestBook(options).sections.find((section) => section.id === id);

describe('the title', () => {
  it.each([
    ['Waiting for You', {}],
    ['Waiting for Hana', { babies: [HANA] }],
    ['Our Year', { babies: [HANA], design: { title: 'Our Year' } }],
    ['My Diary', { babies: [HANA], pregnancy: LOSS }],
  ])('is %s', (expectedTitle, options) => {
    expect(buildTestBook(options).title).toBe(expectedTitle);
  });
});

it.each([
  [['2025-06-01', '2025-06-30'], 'June 2025'],
  [['2025-01-31', '2025-10-03'], 'January – October 2025'],
  [['2024-12-25', '2025-06-23'], 'December 2024 – June 2025'],
])('names the months of %j as %s', (dates, expectedText) => {
  expect(formatMonthSpan(dates.map((date) => ({ date })))).toBe(expectedText);
});

describe('the sections', () => {
  const born = { items: [...BELLY_ITEMS, BIRTH_ITEM, { date: '2025-10-06' }], pregnancy: BIRTH };

  it('have the belly sequence and the birth between the months and what followed', () => {
    expect(listSectionIds(born)).toEqual(['month4', 'month7', 'month10', 'belly', 'birth', 'afterBirth']);
  });

  it.each([
    ['belly', 'isBellySequenceExcluded'],
    ['birth', 'isBirthPageExcluded'],
  ])('lack %s if the design has %s', (id, column) => {
    expect(listSectionIds({ ...born, design: { [column]: 1 } })).not.toContain(id);
  });

  it('lack a belly sequence of one week', () => {
    expect(listSectionIds({ items: BELLY_ITEMS.slice(0, 2) })).toEqual(['month4']);
  });

  it('are only the chapters after a loss', () => {
    expect(listSectionIds({ pregnancy: LOSS })).toEqual(['month4', 'month7']);
  });
});

describe('a month opening', () => {
  it.each([
    [true, 'by default', {}, {}],
    [false, 'if the design leaves them out', { design: { areDrawingsExcluded: 1 } }, {}],
    [false, 'if Today hides them', {}, { babyDrawingVisible: false }],
    [
      true,
      'if the design asks for them',
      { design: { areDrawingsExcluded: 0 } },
      { babyDrawingVisible: false },
    ],
    [false, 'after a loss', { pregnancy: LOSS, design: { areDrawingsExcluded: 0 } }, {}],
  ])('has drawings: %s %s', (hasDrawing, _, options, preferences) => {
    const [chapter] = buildTestBook(options, preferences).sections;

    expect(chapter.illustration.svg.includes('-womb')).toBe(hasDrawing);
  });
});

it('has one belly photo for each week', () => {
  expect(findSection('belly').photos.map(({ caption }) => caption)).toEqual(['12 weeks', '24 weeks']);
});

describe('the birth page', () => {
  it('has the name, the day and the figures', () => {
    expect(findSection('birth', { pregnancy: BIRTH, babies: [HANA] })).toMatchObject({
      names: 'Hana',
      dateline: 'Fri, Oct 3, 2025 · born at 39w0d',
      babies: [{ name: null, figures: [{ value: '04:12' }, { value: '3,240 g' }, { value: '50 cm' }] }],
    });
  });

  it('names each twin above their figures', () => {
    const babies = [HANA, buildBaby({ babyNumber: 2, name: 'Sora', birthWeightGrams: 2900 })];

    expect(findSection('birth', { pregnancy: { ...BIRTH, activeBabies: 'both' }, babies })).toMatchObject({
      names: 'Hana and Sora',
      babies: [{ name: 'Hana' }, { name: 'Sora', figures: [{ value: '2,900 g' }] }],
    });
  });

  it('has no photo of a birth entry that is left out', () => {
    const items = [...BELLY_ITEMS, { ...BIRTH_ITEM, isExcludedFromBook: 1 }];

    expect(findSection('birth', { items, pregnancy: BIRTH }).photo).toBeNull();
  });
});

describe('the cover photo', () => {
  /** Returns the date of the cover photo. `chosenIndex` selects one of `options.items`. */
  function findCoverDate({ items = BELLY_ITEMS, pregnancy = {}, design = {}, chosenIndex, isRevealed }) {
    const diary = buildPhotoDiary(items, { pregnancy: buildPregnancy(pregnancy) });
    const bookDesigns = [buildBookDesign({ coverPhotoId: diary.photos[chosenIndex]?.id ?? null, ...design })];
    const records = selectBookRecords({ ...diary, bookDesigns }, PREGNANCY_ID);
    return findCoverPhoto(records, getPregnancyPolicy({ ...records.pregnancy, isRevealed }))?.date ?? null;
  }

  it.each([
    ['the last belly photo by default', {}, '2025-06-20'],
    ['that of the birth by default', { items: [...BELLY_ITEMS, BIRTH_ITEM], pregnancy: BIRTH }, '2025-10-03'],
    ['the chosen one', { chosenIndex: 1 }, '2025-03-30'],
    ['none if the user chose none', { design: { isCoverPhotoExcluded: 1 } }, null],
    [
      'the default once the chosen one is left out',
      { items: [{ date: '2025-03-01', isExcludedFromBook: 1 }, ...BELLY_ITEMS], chosenIndex: 0 },
      '2025-06-20',
    ],
    ['none while photos are put away', { pregnancy: LOSS, chosenIndex: 1 }, null],
    ['none by default after a loss', { pregnancy: LOSS, isRevealed: true }, null],
    [
      'the chosen one after a loss, once shown',
      { pregnancy: LOSS, chosenIndex: 1, isRevealed: true },
      '2025-03-30',
    ],
  ])('is %s', (_, options, expectedDate) => {
    expect(findCoverDate(options)).toBe(expectedDate);
  });
});
