import { getLocales } from 'expo-localization';
import { createNativeSystem } from '@/services/system/nativeSystem';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['us', 'mi'],
  ['uk', 'mi'],
  ['metric', 'km'],
  [null, 'km'],
])('maps the measurement system %s to %s', (measurementSystem, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);
  expect(createNativeSystem().localeUnits).toBe(expected);
});
