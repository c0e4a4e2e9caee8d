import { getLocales } from 'expo-localization';
import { deviceRegion } from './deviceRegion';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('returns the region of the first locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'GB' }, { regionCode: 'JP' }]);

  expect(deviceRegion.getRegionCode()).toBe('GB');
});
