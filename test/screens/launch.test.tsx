import { screen } from '@testing-library/react-native';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { fakeViews } from '../../dev/fakes/views/fakeViews';
import { buildLicense, queryDatabase, seedLibrary } from '../support/builders';
import { createTestServices, launchApp, renderApp } from '../support/renderApp';
import { listRowNames, pressButton } from '../support/screenActions';

afterEach(() => jest.restoreAllMocks());

test('a file that is no database shows an error and stays untouched', async () => {
  const bytes = new TextEncoder().encode('not a database '.repeat(100));
  const onCommit = jest.fn();
  const database = createSqlJsDatabase({ bytes, onCommit });

  await launchApp(createTestServices({ database }));

  expect(
    await screen.findByText('Your library can’t be opened'),
  ).toBeOnTheScreen();
  expect(onCommit).not.toHaveBeenCalled();
});

test('a database from a later release asks for an update', async () => {
  const services = createTestServices();
  await queryDatabase(services, 'PRAGMA user_version = 999');

  await launchApp(services);

  expect(screen.getByText('Update Keyfolio to continue')).toBeOnTheScreen();
});

test('a settings read error shows no license until a retry succeeds', async () => {
  const services = createTestServices();
  await seedLibrary(services, { licenses: [buildLicense()] });
  jest
    .spyOn(services.settingsStorage, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));
  const { user } = await launchApp(services);
  expect(listRowNames()).toEqual([]);

  await pressButton(user, 'Try again');

  expect(listRowNames()).toEqual(['Photo Editor']);
});

test('a render error shows a recovery screen that leads back to the list', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const VerbatimTextScope = jest.fn(() => {
    throw new Error('render failed');
  });
  const { user } = await renderApp({
    services: createTestServices({
      views: { ...fakeViews, VerbatimTextScope },
    }),
    licenses: [buildLicense()],
  });
  VerbatimTextScope.mockImplementation(({ children }) => children);

  await pressButton(user, 'Back to licenses');

  expect(listRowNames()).toEqual(['Photo Editor']);
});
