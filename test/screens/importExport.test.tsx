import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { CodedError } from '../../src/domain/errors';
import { buildKey, buildLicense, readLibrary } from '../support/builders';
import { renderUnlockedApp } from '../support/lockFixtures';
import { flushPromises, renderApp } from '../support/renderApp';
import {
  openDestination,
  pressButton,
  pressMenuItem,
  sendMenuCommand,
} from '../support/screenActions';
import { pickImportFile } from '../support/transfer';

configure({ asyncUtilTimeout: 30_000 });

async function openReview(content, library = {}) {
  const app = await renderApp(library);
  await pickImportFile(app, 'Other CSV', content);
  await screen.findByRole('button', {
    name: /^(Columns|Choose another file)$/,
  });
  return app;
}

async function confirmImport({ user, services }, label = 'Import 1 license') {
  await pressButton(user, label);
  await screen.findByText('Import complete');
  return (await readLibrary(services)).license;
}

describe('the review', () => {
  const AMBIGUOUS = 'Name,Purchase Date\nAlpha,03/04/2026';

  test('blocks the import while the date order is open', async () => {
    await openReview(AMBIGUOUS);

    expect(
      screen.getByRole('button', { name: 'Import 1 license' }),
    ).toBeDisabled();
  });

  test('imports with the chosen date order', async () => {
    const app = await openReview(AMBIGUOUS);

    await pressButton(app.user, 'Day first · Apr 3, 2026');

    expect(await confirmImport(app)).toMatchObject([
      { purchaseDate: '2026-04-03' },
    ]);
  });

  test('shows a warning on its row', async () => {
    await openReview('Name,Price\nAlpha,CA$20');

    expect(
      screen.getByRole('button', {
        name: /^Alpha,.*“CA\$20” isn’t in a supported currency/,
      }),
    ).toBeOnTheScreen();
  });

  test('shows the fields of a row when it is pressed', async () => {
    const { user } = await openReview('Name,Key\nAlpha,0042-A');

    await pressButton(user, /^Alpha,/);

    expect(screen.getByText('0042-A')).toBeOnTheScreen();
  });

  test('imports a duplicate on request', async () => {
    const licenses = [buildLicense({ name: 'Alpha', keys: [buildKey('A1')] })];
    const app = await openReview('Name,Key\nAlpha,A1', { licenses });

    await pressButton(app.user, 'Import anyway: row 2');

    expect(await confirmImport(app)).toHaveLength(2);
  });

  test('imports with a corrected column mapping', async () => {
    const app = await openReview('Name,Unlock\nAlpha,A1');

    await pressButton(app.user, 'Columns');
    await pressButton(app.user, /^Import Unlock as/);
    await pressMenuItem(app.user, 'Key 1');
    await pressButton(app.user, 'Use these columns');

    expect(await confirmImport(app)).toMatchObject([
      { keys: [{ keyValue: 'A1' }], customFields: [] },
    ]);
  });

  test('shows the result when Back comes too late to cancel', async () => {
    const { services, user } = await openReview('Name\nAlpha');
    const { runTransaction } = services.database;
    let finishCommit;
    jest
      .spyOn(services.database, 'runTransaction')
      .mockImplementationOnce(async work => {
        const result = await runTransaction(work);
        await new Promise(resolve => (finishCommit = resolve));
        return result;
      });
    await pressButton(user, 'Import 1 license');
    await waitFor(() => expect(finishCommit).toBeDefined());

    await pressButton(user, 'Back');
    finishCommit();

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });

  test('says why an import failed', async () => {
    const { services, user } = await openReview('Name\nAlpha');
    services.database.runTransaction = () =>
      Promise.reject(new CodedError('diskFull', 'The disk is full'));

    await pressButton(user, 'Import 1 license');

    expect(
      await screen.findByText(/enough free storage, so nothing was imported/),
    ).toBeOnTheScreen();
  });
});

describe('a file of another format', () => {
  test('is refused with the cause', async () => {
    await openReview(Buffer.from('Name\nGröße', 'latin1'));

    expect(
      screen.getByText('This file does not match the chosen format'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test('can be mapped by hand, its first row included', async () => {
    const app = await openReview('Alpha,A1\nBeta,B1');

    await pressButton(app.user, 'Match columns myself');
    fireEvent(
      screen.getByRole('switch', { name: 'First row has column names' }),
      'valueChange',
      false,
    );
    await pressButton(app.user, /^Import Column 1 as/);
    await pressMenuItem(app.user, 'Name');
    await pressButton(app.user, 'Use these columns');

    expect(await confirmImport(app, 'Import 2 licenses')).toHaveLength(2);
  });
});

test('undoes an import from its result', async () => {
  const app = await openReview('Name\nAlpha');
  await confirmImport(app);

  await pressButton(app.user, 'Undo import');

  expect((await readLibrary(app.services)).license).toEqual([]);
});

describe('export', () => {
  test('sends nothing when the user declines unencrypted keys', async () => {
    const { services, user } = await renderApp({ licenses: [buildLicense()] });
    await openDestination(user, 'Import & export');

    await pressButton(user, /^CSV,/);
    await pressButton(user, 'Cancel');

    expect(services.fileShare.sentFiles).toEqual([]);
  });

  test('sends nothing when the app locks before the file is written', async () => {
    const { services, user } = await renderUnlockedApp({
      licenses: [buildLicense()],
    });
    let finishWrite;
    const { writeText } = services.fileStore;
    services.fileStore.writeText = async (path, text) => {
      await new Promise(resolve => (finishWrite = resolve));
      await writeText(path, text);
    };
    await openDestination(user, 'Import & export');
    await pressButton(user, /^JSON,/);
    await pressButton(user, 'Export');

    await sendMenuCommand(services, 'lock');
    finishWrite();
    await flushPromises();

    expect(services.fileShare.sentFiles).toEqual([]);
  });

  test('names a file that is not on this device before sending a backup', async () => {
    const { user } = await renderApp({
      licenses: [buildLicense({ iconAssetId: 'remote-icon' })],
    });
    await openDestination(user, 'Import & export');

    await pressButton(user, /^Full backup,/);
    await pressButton(user, 'Export');

    expect(await screen.findByText(/Photo Editor: Icon/)).toBeOnTheScreen();
  });
});
