import { Appearance } from 'react-native';
import { getDeviceType, getVersion } from 'react-native-device-info';
import { getCurrencies, getLocales } from 'react-native-localize';
import type { Device } from '../Device';

export function createDevice(): Device {
  return {
    isMac: getDeviceType() === 'Desktop',
    appVersion: getVersion(),
    getPreferredLocales: () => getLocales().map(locale => locale.languageTag),
    getPreferredCurrencies: getCurrencies,
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme,
      ),
  };
}
