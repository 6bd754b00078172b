import { screen, userEvent } from '@testing-library/react-native';
import { buildKey, buildLicense } from '../support/builders';
import {
  chooseOption,
  fillField,
  openEditor,
  openNewLicense,
  saveAndReadLicense,
} from '../support/editorActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const user = userEvent.setup();

test('acceptance 1: a fresh install is empty, and shows one row after a save', async () => {
  await renderApp();
  expect(screen.getByText('No licenses yet')).toBeOnTheScreen();

  await pressButton(user, 'Add license');
  await fillField('Name', 'Photo Editor');
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');

  expect(
    screen.getAllByRole('button', { name: /^Photo Editor,/ }),
  ).toHaveLength(1);
});

test('acceptance 2: a fourth key hides Add key, and all four keys copy', async () => {
  const keys = ['AAAA', 'BBBB', 'CCCC'].map(keyValue => buildKey(keyValue));
  const { services } = await openEditor(buildLicense({ keys }));

  await pressButton(user, 'Add key');
  await fillField('Key 4', 'DDDD');
  expect(screen.queryByRole('button', { name: 'Add key' })).toBeNull();

  await pressButton(user, 'Save');
  const copiedKeys = [];
  for (const position of [1, 2, 3, 4]) {
    await pressButton(user, `Copy Key ${position}`);
    copiedKeys.push(await services.clipboard.getText());
  }
  expect(copiedKeys).toEqual(['AAAA', 'BBBB', 'CCCC', 'DDDD']);
});

test('acceptance 5: updates until a date cannot be saved without the date', async () => {
  const { services } = await openNewLicense();
  await fillField('Name', 'Photo Editor');

  await chooseOption('Updates included', 'Until a date');
  const license = await saveAndReadLicense(services);

  expect(license).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose the day that updates end.',
  );
});
