import { fireEvent, screen } from '@testing-library/react-native';
import { createHash, randomBytes } from 'node:crypto';
import { writePasswordHash } from '../../src/lock/password';
import { seedSettings } from './builders';
import { createTestServices, flushPromises, renderApp } from './renderApp';
import { pressButton } from './screenActions';

export const PASSWORD = 'open sesame';

/** Settles within one `flushPromises`, unlike 600,000 iterations of PBKDF2. */
const instantHasher = {
  createSalt: () => randomBytes(16).toString('hex'),
  deriveHash: async (password, saltHex) =>
    createHash('sha256').update(saltHex).update(password).digest('hex'),
};

export function createLockServices() {
  return createTestServices({ passwordHasher: instantHasher });
}

/** Returns a device whose lock is on, with `PASSWORD`. */
export async function createLockedServices(settings = {}) {
  const services = createLockServices();
  await writePasswordHash(services, PASSWORD);
  if (settings.biometricEnabled) {
    await services.secureStorage.createBiometricItem();
  }
  await seedSettings(services, { lockEnabled: true, ...settings });
  return services;
}

export async function renderLockedApp({ settings = {}, ...options } = {}) {
  return renderApp({
    services: await createLockedServices(settings),
    ...options,
  });
}

export async function renderUnlockedApp(options = {}) {
  const rendered = await renderLockedApp(options);
  if (isLockScreenShown()) {
    await submitPassword(rendered.user, PASSWORD);
  }
  return rendered;
}

export function isLockScreenShown() {
  return screen.queryByText('Keyfolio is locked') !== null;
}

export async function submitPassword(user, password, buttonName = 'Unlock') {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(user, buttonName);
}

export function fillNewPassword(password, confirmation = password) {
  fireEvent.changeText(screen.getByLabelText('New password'), password);
  fireEvent.changeText(screen.getByLabelText('Repeat password'), confirmation);
}

export async function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await flushPromises();
}
