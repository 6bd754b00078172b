import { Linking } from 'react-native';
import type { UrlOpener } from '../UrlOpener';

const MAC_NOTIFICATION_SETTINGS_URL =
  'x-apple.systempreferences:com.apple.preference.notifications';

export function createUrlOpener(isMac: boolean): UrlOpener {
  return {
    openUrl: url => Linking.openURL(url),

    // On Mac, openSettings opens the app's own preferences, not the system's.
    openNotificationSettings: () =>
      isMac
        ? Linking.openURL(MAC_NOTIFICATION_SETTINGS_URL)
        : Linking.openSettings(),
  };
}
