import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { CodedError } from '../../src/domain/errors';
import { MAX_FILE_BYTES } from '../../src/domain/limits';
import { getAssetDirectory, getAssetPath } from '../../src/files/assetPaths';
import { buildKey, buildLicense, readLibrary } from '../support/builders';
import {
  dropFiles,
  fillField,
  openDetail,
  openEditor,
  saveAndReadLicense,
} from '../support/editorActions';
import { createTestServices, launchApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const user = userEvent.setup();

const BINARY_CONTENT = Uint8Array.of(0, 255, 13, 10);

let services;

beforeEach(() => {
  services = createTestServices();
});

function createFile(fileName, content = 'ABC') {
  return createExternalFile(services.fileStore, fileName, content);
}

/** Saves a license with one attachment, and ends on its Detail screen. */
async function saveAttachment(fileName, content) {
  await openEditor(buildLicense(), { services });
  await dropFiles(
    'attachments-drop-target',
    await createFile(fileName, content),
  );
  return (await saveAndReadLicense(services)).attachments[0];
}

describe('adding', () => {
  const license = buildLicense({ keys: [buildKey('ABCD')] });

  beforeEach(() => openEditor(license, { services }));

  test('takes several attachments from the picker', async () => {
    services.filePicker.queueSelection(
      await createFile('invoice.pdf'),
      await createFile('LICENSE'),
    );

    await pressButton(user, 'Add attachment');

    expect((await saveAndReadLicense(services)).attachments).toMatchObject([
      { title: 'invoice.pdf', mimeType: 'application/pdf', sizeBytes: 3 },
      { title: 'LICENSE', mimeType: 'application/octet-stream', sizeBytes: 3 },
    ]);
  });

  test('changes nothing when the picker is cancelled', async () => {
    await pressButton(user, 'Add file to key 1');

    expect(await saveAndReadLicense(services)).toEqual(license);
  });

  test('keeps the original name of a retitled key file', async () => {
    await dropFiles('key-1-drop-target', await createFile('a.lic'));

    await fillField('Title of a.lic', 'Studio');

    const { keys } = await saveAndReadLicense(services);
    expect(keys[0].file).toMatchObject({ title: 'Studio', fileName: 'a.lic' });
  });

  test('removes an attachment', async () => {
    await dropFiles('attachments-drop-target', await createFile('a.pdf'));

    await pressButton(user, 'Remove a.pdf');

    expect(await saveAndReadLicense(services)).toEqual(license);
  });

  test('offers to keep a file without a key as an attachment', async () => {
    await fillField('Key 1', '');
    await dropFiles('key-1-drop-target', await createFile('a.lic'));
    await pressButton(user, 'Save');

    await pressButton(user, 'Keep the file as an attachment');

    expect(await saveAndReadLicense(services)).toMatchObject({
      keys: [],
      attachments: [{ fileName: 'a.lic' }],
    });
  });

  test('highlights a target while a drag is over it', () => {
    fireEvent(screen.getByTestId('key-1-drop-target'), 'dragOverChange', true);

    expect(screen.getByText('Drop to add')).toBeOnTheScreen();
  });

  test.each([
    [{ isDirectory: true }, 'File type not supported'],
    [{ sizeBytes: MAX_FILE_BYTES + 1 }, /limit of 50 MB/],
    [{ path: '/external/deleted' }, /couldn’t be read/],
  ])('refuses an item with %j', async (properties, expectedMessage) => {
    const file = { ...(await createFile('item')), ...properties };

    await dropFiles('attachments-drop-target', file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await saveAndReadLicense(services)).toEqual(license);
  });

  test('keeps the valid files of a drop and counts the others', async () => {
    const file = await createFile('a.pdf');

    await dropFiles(
      'attachments-drop-target',
      { ...file, isDirectory: true },
      file,
    );

    expect(screen.getByText(/^1 file wasn’t added/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title of a.pdf')).toBeOnTheScreen();
  });

  test('refuses two files on one key', async () => {
    const file = await createFile('a.lic');

    await dropFiles('key-1-drop-target', file, file);

    expect(screen.getByText('Drop one file at a time here.')).toBeOnTheScreen();
  });

  test('leaves the license as it was when the disk is full', async () => {
    const file = await createFile('a.lic');
    services.fileStore.copyFile = () =>
      Promise.reject(new CodedError('diskFull', 'The disk is full'));

    await dropFiles('key-1-drop-target', file);

    expect(screen.getByText(/enough storage/)).toBeOnTheScreen();
    expect(await saveAndReadLicense(services)).toEqual(license);
  });

  test('deletes the files of a discarded form at the next launch', async () => {
    const { fileStore } = services;
    await dropFiles('attachments-drop-target', await createFile('a.pdf'));
    await pressButton(user, 'Cancel');
    await pressButton(user, 'Discard');

    screen.unmount();
    await launchApp(services);

    expect(await fileStore.listDirectory(getAssetDirectory(fileStore))).toEqual(
      [],
    );
  });
});

describe('previewing', () => {
  test('lists an attachment with its type and size', async () => {
    await saveAttachment('invoice.pdf', new Uint8Array(84_000));

    expect(screen.getByText(/^PDF · 84 KB/)).toBeOnTheScreen();
  });

  test('shows a license file without an extension as text', async () => {
    await saveAttachment('LICENSE', 'Größe\n007');

    await pressButton(user, /^LICENSE,/);

    expect(screen.getByLabelText('LICENSE').props.value).toBe('Größe\n007');
  });

  test('shows an image', async () => {
    await saveAttachment('scan.png', BINARY_CONTENT);

    await pressButton(user, /^scan\.png,/);

    expect(screen.getByRole('img', { name: 'scan.png' })).toBeOnTheScreen();
  });

  test('says that a binary file has no preview', async () => {
    await saveAttachment('key.bin', BINARY_CONTENT);

    await pressButton(user, /^key\.bin,/);

    expect(screen.getByText('No preview for this file')).toBeOnTheScreen();
  });

  test('says that a damaged PDF cannot be opened', async () => {
    await saveAttachment('invoice.pdf', BINARY_CONTENT);
    await pressButton(user, /^invoice\.pdf,/);

    fireEvent(screen.getByTestId('pdf-viewer'), 'error');

    expect(screen.getByText('Can’t be opened')).toBeOnTheScreen();
  });

  test('disables sharing for a file that went missing', async () => {
    const { assetId } = await saveAttachment('a.lic', 'ABC');
    await services.fileStore.deletePath(
      getAssetPath(services.fileStore, assetId),
    );

    await pressButton(user, /^a\.lic,/);

    expect(screen.getByText('File missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('marks a key file that no device holds', async () => {
    const file = {
      assetId: 'remote',
      title: 'a.lic',
      fileName: 'a.lic',
      mimeType: 'text/plain',
      sizeBytes: 3,
    };

    await openDetail(buildLicense({ keys: [buildKey('ABCD', { file })] }), {
      services,
    });

    expect(screen.getByText(/File unavailable$/)).toBeOnTheScreen();
  });

  test.each([
    ['Share', 'share'],
    ['Save a copy', 'save'],
  ])('%s sends the original name and bytes', async (buttonName, method) => {
    await saveAttachment('🔑 Studio.lic', BINARY_CONTENT);
    await pressButton(user, /Studio\.lic,/);

    await pressButton(user, buttonName);

    expect(services.fileShare.sentFiles).toEqual([
      { method, fileName: '🔑 Studio.lic', bytes: BINARY_CONTENT },
    ]);
  });
});

describe('adding from Detail', () => {
  beforeEach(() => openDetail(buildLicense(), { services }));

  async function listSavedFileNames() {
    const [license] = (await readLibrary(services)).license;
    return license.attachments.map(({ fileName }) => fileName);
  }

  test('saves every picked file at once', async () => {
    services.filePicker.queueSelection(
      await createFile('invoice.pdf'),
      await createFile('receipt.txt'),
    );

    await pressButton(user, 'Add attachment');

    expect(await listSavedFileNames()).toEqual(['invoice.pdf', 'receipt.txt']);
  });

  test('refuses a dropped file over the limit', async () => {
    const file = await createFile('installer.dmg');

    await dropFiles('detail-drop-target', {
      ...file,
      sizeBytes: MAX_FILE_BYTES + 1,
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/50 MB/);
    expect(await listSavedFileNames()).toEqual([]);
  });
});
