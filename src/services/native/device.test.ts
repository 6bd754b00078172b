import { Appearance } from 'react-native';
import { getDeviceType } from 'react-native-device-info';
import { createDevice } from './device';

jest.mock('react-native-device-info', () => ({
  getDeviceType: jest.fn(),
  getVersion: () => '1.0.0',
}));
jest.mock('react-native-localize', () => ({
  getCurrencies: () => ['CNY'],
  getLocales: () => [{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-US' }],
}));

test.each([
  ['Desktop', true],
  ['Tablet', false],
  ['Handset', false],
] as const)(
  'sets isMac for the device type %s to %s',
  (deviceType, expected) => {
    jest.mocked(getDeviceType).mockReturnValue(deviceType);

    expect(createDevice().isMac).toBe(expected);
  },
);

test('returns the language tags in order of preference', () => {
  expect(createDevice().getPreferredLocales()).toEqual(['zh-Hans-CN', 'en-US']);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the appearance %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDevice().setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
