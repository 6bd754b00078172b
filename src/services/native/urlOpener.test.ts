import { Linking } from 'react-native';
import { createUrlOpener } from './urlOpener';

test('rejects when no app opens the URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(
    createUrlOpener(false).openUrl('https://example.com'),
  ).rejects.toThrow('Unable to open');
});

test("opens the app's page in Settings on iPhone and iPad", async () => {
  await createUrlOpener(false).openNotificationSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('opens the Notifications pane on Mac', async () => {
  await createUrlOpener(true).openNotificationSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'x-apple.systempreferences:com.apple.preference.notifications',
  );
});
