import { act, screen } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

export async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await flushPromises();
}

/** Matches the label only, since a row's text can equal a chip's. */
export async function pressChip(user, label) {
  await user.press(screen.getByLabelText(label));
}

export async function pressMenuItem(user, name) {
  await user.press(screen.getByRole('menuitem', { name }));
  await flushPromises();
}

export function getLicenseRow(name, role = 'button') {
  return screen.getByRole(role, { name: new RegExp(`^${name},`) });
}

export async function openLicense(user, name) {
  await user.press(getLicenseRow(name));
  await flushPromises();
}

/** Returns the names in the list's rows, from the top. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(/, (Active|Expiring|Expired)$/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

export async function openDestination(user, name) {
  await pressButton(user, 'More actions');
  await pressMenuItem(user, name);
}

export async function sendMenuCommand(services, command) {
  act(() => services.menuCommands.sendCommand(command));
  await flushPromises();
}
