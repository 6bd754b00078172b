import { screen } from '@testing-library/react-native';
import { ColorDot } from '../../src/components/ColorDot/ColorDot';
import { buildCategory, buildKey, buildLicense } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  getLicenseRow,
  openLicense,
  pressButton,
  pressMenuItem,
} from '../support/screenActions';

test('acceptance 3: copying a key puts exactly that text on the clipboard and shows a toast', async () => {
  const { services, user } = await renderApp({
    licenses: [buildLicense({ keys: [buildKey('ABCD-1234')] })],
  });

  await pressButton(user, 'Copy key of Photo Editor');

  expect(await services.clipboard.getText()).toBe('ABCD-1234');
  expect(screen.getByText('Key copied')).toBeOnTheScreen();
});

test('acceptance 7: three selected licenses show the color of the assigned category', async () => {
  const names = ['Alpha', 'Beta', 'Gamma'];
  const { user } = await renderApp({
    licenses: [...names, 'Other'].map(name => buildLicense({ name })),
    categories: [buildCategory({ name: 'Dev Tools', colorHex: '#32C4DE' })],
  });

  await pressButton(user, 'Select');
  for (const name of names) {
    await user.press(getLicenseRow(name, 'checkbox'));
  }
  await pressButton(user, 'Assign category');
  await pressMenuItem(user, 'Dev Tools');

  const listColors = name =>
    getLicenseRow(name)
      .findAllByType(ColorDot)
      .map(dot => dot.props.color);
  expect([...names, 'Other'].map(listColors)).toEqual([
    ['#32C4DE'],
    ['#32C4DE'],
    ['#32C4DE'],
    [],
  ]);
});

test('acceptance 10: Recent shows the last 10 of 11 opened licenses, newest first', async () => {
  const names = [...'ABCDEFGHIJK'].map(letter => `App ${letter}`);
  const { user } = await renderApp({
    licenses: names.map(name => buildLicense({ name })),
  });

  for (const name of names) {
    await user.paste(screen.getByRole('searchbox'), name);
    await openLicense(user, name);
    await pressButton(user, 'Back');
  }
  await pressButton(user, 'Clear search');

  const recentLabels = screen
    .getAllByLabelText(/^Recent: /)
    .map(tile => tile.props.accessibilityLabel);
  expect(recentLabels).toEqual(
    names
      .slice(1)
      .reverse()
      .map(name => `Recent: ${name}`),
  );
});
