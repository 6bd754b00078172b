import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { buildKey, buildLicense, readLibrary } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { openDestination, pressButton } from '../support/screenActions';
import { pickImportFile, readFixture } from '../support/transfer';

test('acceptance 8: imports 4 of 5 rows, creates their categories and reports 1 skipped row', async () => {
  const app = await renderApp();
  await pickImportFile(app, 'BundleHunt', readFixture('bundlehunt'));
  await screen.findByText('Import 4 licenses');

  await pressButton(app.user, 'Import 4 licenses');

  expect(
    await screen.findByText('3 new categories · 1 row skipped'),
  ).toBeOnTheScreen();
  const { license, category } = await readLibrary(app.services);
  expect(license.map(({ name }) => name).sort()).toEqual([
    'Clipstack',
    'Fontdrawer',
    'Menubarista',
    'Wavecut',
  ]);
  expect(category.map(({ name }) => name).sort()).toEqual([
    'Design',
    'Utilities',
    'Video',
  ]);
});

test('acceptance 9: exports JSON that parses and holds 2 licenses with their keys', async () => {
  const { services, user } = await renderApp({
    licenses: [
      buildLicense({ name: 'Alpha', keys: [buildKey('A-1'), buildKey('A-2')] }),
      buildLicense({ name: 'Beta', keys: [buildKey('B-1')] }),
    ],
  });
  await openDestination(user, 'Import & export');

  await pressButton(user, /^JSON,/);
  await pressButton(user, 'Export');

  await screen.findByText('Export complete');
  const { licenses } = JSON.parse(
    strFromU8(services.fileShare.sentFiles[0].bytes),
  );
  expect(
    licenses
      .map(({ name, keys }) => [name, ...keys.map(key => key.keyValue)])
      .sort(),
  ).toEqual([
    ['Alpha', 'A-1', 'A-2'],
    ['Beta', 'B-1'],
  ]);
});
