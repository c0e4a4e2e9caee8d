import { getLocales } from 'expo-localization';
import { deviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('returns the region of the first locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'GB' }, { regionCode: 'JP' }]);

  expect(deviceLocale.getRegionCode()).toBe('GB');
});

it('leaves out a locale without a language', () => {
  getLocales.mockReturnValue([{ languageCode: null }, { languageCode: 'ja' }]);

  expect(deviceLocale.getLanguageCodes()).toEqual(['ja']);
});
