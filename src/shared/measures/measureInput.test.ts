import * as fc from 'fast-check';
import { createMeasureInput, createMeasureSchema, createOptionalMeasureSchema } from './measureInput';
import { HEIGHT_MEASURES, WEIGHT_MEASURES } from './measures';
import { formatStoredValue } from './measureText';

const { kg: KILOGRAMS, lb: POUNDS, st: STONES } = WEIGHT_MEASURES.mother;
const { kg: GRAMS, lb: POUNDS_AND_OUNCES } = WEIGHT_MEASURES.baby;

/** Returns the stored value, or the error message. */
function parseInput(measure, amountText, majorText = '') {
  const result = createMeasureSchema(measure).safeParse({ majorText, amountText });
  return result.data ?? result.error.issues[0].message;
}

describe('kilograms', () => {
  it.each(['63.5', '63,5', ' 63.5 kg', '６３．５', '63.5KG', '63.50', '６３。５㎏', '٦٣٫٥', '\u200f63.5\n'])(
    'reads %j as 63.5 kg',
    (text) => expect(parseInput(KILOGRAMS, text)).toBe(63.5),
  );

  it.each([
    ['30', 30],
    ['200.0', 200],
    ['64.', 64],
  ])('accepts %j', (text, expected) => expect(parseInput(KILOGRAMS, text)).toBe(expected));

  it.each(['250', '29.9', '200.1', '0', '-60', '1,250'])('names the range for %j', (text) => {
    expect(parseInput(KILOGRAMS, text)).toBe('Enter a number between 30.0 kg and 200.0 kg.');
  });

  it('asks for one decimal for 63.55', () => {
    expect(parseInput(KILOGRAMS, '63.55')).toBe('Use one decimal at most, such as 63.6 kg.');
  });

  it.each(['', 'kg', 'sixty', '135 lb', '63 5', '6.3.5', '1e2', '0x40', '63½'])(
    'asks for kilograms for %j',
    (text) => {
      expect(parseInput(KILOGRAMS, text)).toBe('Enter a number in kilograms, between 30.0 kg and 200.0 kg.');
    },
  );
});

describe('grams', () => {
  it.each(['1250', '1,250', '1.250', '1 250', '1\u202f250 g', '1’250', '١٬٢٥٠'])(
    'reads %j as 1,250 g',
    (text) => {
      expect(parseInput(GRAMS, text)).toBe(1250);
    },
  );

  it.each(['1.2', '1.0', '1,25', '0.500', '1.2 kg', '2 kg', ''])('asks for grams for %j', (text) => {
    expect(parseInput(GRAMS, text)).toBe('Enter a number in whole grams, between 1 g and 6,000 g.');
  });

  it.each(['0', '6001'])('names the range for %j', (text) => {
    expect(parseInput(GRAMS, text)).toBe('Enter a number between 1 g and 6,000 g.');
  });
});

describe('pounds', () => {
  it('stores 135.0 lb to 0.01 kg', () => {
    expect(parseInput(POUNDS, '135.0')).toBe(61.23);
  });

  it.each(['66.1', '441'])('names the range in pounds for %j', (text) => {
    expect(parseInput(POUNDS, text)).toBe('Enter a number between 66.2 lb and 440.9 lb.');
  });
});

describe('stones and pounds', () => {
  it('stores 10 st 7 lb to 0.01 kg', () => {
    expect(parseInput(STONES, '7', '10')).toBe(66.68);
  });

  it.each([
    ['10.5', '', 'Enter whole stones, and the rest in pounds.'],
    ['', '150', 'Enter fewer than 14 pounds, and the rest in stones.'],
    ['72', '', 'Enter a number between 4 st 10.2 lb and 31 st 6.9 lb.'],
  ])('refuses %j st %j lb', (stones, pounds, expected) => {
    expect(parseInput(STONES, pounds, stones)).toBe(expected);
  });
});

describe('pounds and ounces', () => {
  it.each([
    ['7', '8', 3402],
    ['7', '', 3175],
    ['', '5,3', 150],
  ])('stores %j lb %j oz as %d g', (pounds, ounces, expected) => {
    expect(parseInput(POUNDS_AND_OUNCES, ounces, pounds)).toBe(expected);
  });

  it.each([
    ['7.5', '', 'Enter whole pounds, and the rest in ounces.'],
    ['7', '16', 'Enter fewer than 16 ounces, and the rest in pounds.'],
    ['7', '8.27', 'Use one decimal at most, such as 7 lb 8.3 oz.'],
    ['13', '3.7', 'Enter a number between 0.1 oz and 13 lb 3.6 oz.'],
    ['', '', 'Enter a number between 0.1 oz and 13 lb 3.6 oz.'],
  ])('refuses %j lb %j oz', (pounds, ounces, expected) => {
    expect(parseInput(POUNDS_AND_OUNCES, ounces, pounds)).toBe(expected);
  });
});

describe.each(['de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'fa-IR', 'mr-IN', 'bn-BD', 'my-MM', 'dz-BT', 'ff-Adlm'])(
  'text formatted for %s',
  (locale) => {
    it('parses as kilograms', () =>
      expect(parseInput(KILOGRAMS, (198.7).toLocaleString(locale))).toBe(198.7));
    it('parses as grams', () => expect(parseInput(GRAMS, (3456).toLocaleString(locale))).toBe(3456));
  },
);

describe('a valid value reads back as typed', () => {
  const SEEDED = { seed: 20251010, numRuns: 500 };

  it.each([
    ['kg', KILOGRAMS, 300, 2000],
    ['lb', POUNDS, 662, 4409],
  ])('in %s', (symbol, measure, min, max) => {
    const property = fc.property(fc.integer({ min, max }), (tenthCount) => {
      const text = (tenthCount / 10).toFixed(1);
      expect(formatStoredValue(measure, parseInput(measure, text))).toBe(`${text} ${symbol}`);
    });
    fc.assert(property, SEEDED);
  });

  it('in g', () => {
    const property = fc.property(fc.integer({ min: 1, max: 6000 }), (grams) => {
      const text = grams.toLocaleString('en-US');
      expect(formatStoredValue(GRAMS, parseInput(GRAMS, text))).toBe(`${text} g`);
    });
    fc.assert(property, SEEDED);
  });

  it.each([
    ['lb and oz', POUNDS_AND_OUNCES, 160, 1, 2116],
    ['st and lb', STONES, 140, 662, 4409],
    ['ft and in', HEIGHT_MEASURES.lb, 120, 394, 905],
  ])('in %s', (_units, measure, tenthsPerMajorUnit, min, max) => {
    const property = fc.property(fc.integer({ min, max }), (tenthCount) => {
      const majorText = String(Math.floor(tenthCount / tenthsPerMajorUnit));
      const amountText = String((tenthCount % tenthsPerMajorUnit) / 10);
      const storedValue = parseInput(measure, amountText, majorText);
      expect(createMeasureInput(measure, storedValue)).toEqual({ majorText, amountText });
    });
    fc.assert(property, SEEDED);
  });
});

describe('unedited text', () => {
  it.each([
    ['typed in pounds and shown in kilograms', KILOGRAMS, 61.23],
    ['typed in grams and shown in ounces', POUNDS_AND_OUNCES, 702],
    ['restored from outside the range', KILOGRAMS, 250],
  ])('keeps a value that was %s', (_origin, measure, storedValue) => {
    const input = createMeasureInput(measure, storedValue);

    expect(createMeasureSchema(measure, storedValue).parse(input)).toBe(storedValue);
  });
});

it('yields null for an empty optional field', () => {
  expect(createOptionalMeasureSchema(GRAMS, 3200).parse({ majorText: '', amountText: ' ' })).toBeNull();
});
