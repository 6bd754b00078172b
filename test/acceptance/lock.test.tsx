import { screen } from '@testing-library/react-native';
import {
  createLockServices,
  fillNewPassword,
  isLockScreenShown,
  PASSWORD,
  setSwitch,
} from '../support/lockFixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  openDestination,
  pressButton,
  pressMenuItem,
} from '../support/screenActions';

test('acceptance 12: the app locks after 70 s idle, and biometrics unlock it', async () => {
  const { services, user } = await renderApp({
    services: createLockServices(),
  });
  await openDestination(user, 'Settings');
  await setSwitch('App lock', true);
  fillNewPassword(PASSWORD);
  await setSwitch('Unlock with Face ID', true);
  await pressButton(user, 'Turn on');
  await pressButton(user, /^Auto-lock/);
  await pressMenuItem(user, '1 minute');

  await advanceTime(services, 70_000);
  expect(isLockScreenShown()).toBe(true);

  await pressButton(user, 'Use Face ID');
  expect(
    screen.getByRole('button', { name: 'Auto-lock, 1 minute' }),
  ).toBeVisible();
});
