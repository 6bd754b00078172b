import { screen } from '@testing-library/react-native';
import { buildKey, buildLicense } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  getLicenseRow,
  openLicense,
  sendMenuCommand,
} from '../support/screenActions';

const library = {
  width: 1280,
  licenses: ['Alpha', 'Beta'].map(name =>
    buildLicense({ name, keys: [buildKey(`${name}-KEY`)] }),
  ),
};

test('the arrow keys move the selection', async () => {
  const { services } = await renderApp(library);

  await sendMenuCommand(services, 'selectNext');
  await sendMenuCommand(services, 'selectNext');

  expect(getLicenseRow('Beta')).toBeSelected();
});

test('Copy Key copies the key of the selected license', async () => {
  const { services, user } = await renderApp(library);
  await openLicense(user, 'Beta');

  await sendMenuCommand(services, 'copyKey');

  expect(await services.clipboard.getText()).toBe('Beta-KEY');
});

test('license commands are disabled without a selection', async () => {
  const { services } = await renderApp(library);

  expect([...services.menuCommands.enabledCommands].sort()).toEqual([
    'export',
    'import',
    'newLicense',
    'search',
    'selectNext',
    'selectPrevious',
    'settings',
  ]);
});

test('Cancel closes a dialog', async () => {
  const { services, user } = await renderApp(library);
  await openLicense(user, 'Beta');
  await sendMenuCommand(services, 'delete');
  expect(screen.getByText('Delete “Beta”?')).toBeOnTheScreen();

  await sendMenuCommand(services, 'cancel');

  expect(screen.queryByText('Delete “Beta”?')).toBeNull();
});

test('Edit opens the selected license in the editor', async () => {
  const { services, user } = await renderApp(library);
  await openLicense(user, 'Beta');

  await sendMenuCommand(services, 'edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Beta');
});

test('Save stores the changes in the editor', async () => {
  const { services, user } = await renderApp(library);
  await openLicense(user, 'Beta');
  await sendMenuCommand(services, 'edit');
  await user.paste(screen.getByLabelText('Name'), 'Gamma');

  await sendMenuCommand(services, 'save');

  expect(getLicenseRow('Gamma')).toBeSelected();
});

test('Cancel leaves Settings where it has a Back button', async () => {
  const { services } = await renderApp({ ...library, width: 820 });
  await sendMenuCommand(services, 'settings');

  await sendMenuCommand(services, 'cancel');

  expect(screen.getByText('Choose a license')).toBeOnTheScreen();
});

test('commands do nothing while the app is locked', async () => {
  const { services } = await renderApp({
    ...library,
    settings: { lockEnabled: true },
  });

  await sendMenuCommand(services, 'selectNext');
  await sendMenuCommand(services, 'copyKey');

  expect(await services.clipboard.getText()).toBe('');
});

test('Cancel returns from Detail to the list on a phone', async () => {
  const { services, user } = await renderApp({ ...library, width: 393 });
  await openLicense(user, 'Beta');

  await sendMenuCommand(services, 'cancel');

  expect(getLicenseRow('Alpha')).toBeOnTheScreen();
});

test('Cancel in a changed editor asks before discarding', async () => {
  const { services, user } = await renderApp({ ...library, width: 393 });
  await openLicense(user, 'Beta');
  await sendMenuCommand(services, 'edit');
  await user.paste(screen.getByLabelText('Name'), 'Gamma');

  await sendMenuCommand(services, 'cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
