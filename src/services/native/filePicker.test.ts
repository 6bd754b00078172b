import {
  createNativeError,
  nativeDocumentPicker,
} from '../../../test/native/nativeModuleMocks';
import { createFilePicker } from './filePicker';

const ANY_FILE = { contentType: 'any', allowsMultiple: false } as const;

function arrangeSelection(...documents: object[]) {
  nativeDocumentPicker.pick.mockResolvedValueOnce(documents);
}

test('opens files in place, so that an oversized one is not copied', async () => {
  arrangeSelection();

  await createFilePicker().pickFiles(ANY_FILE);

  expect(nativeDocumentPicker.pick).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'open', type: ['public.item'] }),
  );
});

test('offers a multiple selection of images', async () => {
  arrangeSelection();

  await createFilePicker().pickFiles({
    contentType: 'image',
    allowsMultiple: true,
  });

  expect(nativeDocumentPicker.pick).toHaveBeenCalledWith(
    expect.objectContaining({
      type: ['public.image'],
      allowMultiSelection: true,
    }),
  );
});

test('decodes the URI of a picked file', async () => {
  arrangeSelection({
    uri: 'file:///Documents/100%25%20Cl%C3%A9',
    name: '100% Clé',
    type: null,
    size: 42,
    error: null,
  });

  expect(await createFilePicker().pickFiles(ANY_FILE)).toEqual([
    {
      path: '/Documents/100% Clé',
      fileName: '100% Clé',
      mimeType: null,
      sizeBytes: 42,
      isDirectory: false,
    },
  ]);
});

test('recognizes a package, for which the library returns only the URI', async () => {
  arrangeSelection({ uri: 'file:///Applications/Editor.app/' });

  expect(await createFilePicker().pickFiles(ANY_FILE)).toMatchObject([
    { fileName: 'Editor.app', isDirectory: true },
  ]);
});

test('rejects a file whose metadata is unreadable', async () => {
  arrangeSelection({ uri: 'file:///a', size: null, error: 'Access denied' });

  await expect(createFilePicker().pickFiles(ANY_FILE)).rejects.toMatchObject({
    code: 'fileUnreadable',
  });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'resolves to no files after %s',
  async code => {
    nativeDocumentPicker.pick.mockRejectedValue(createNativeError(code));

    expect(await createFilePicker().pickFiles(ANY_FILE)).toEqual([]);
  },
);

test('passes on any other error', async () => {
  nativeDocumentPicker.pick.mockRejectedValue(
    createNativeError('NULL_PRESENTER'),
  );

  await expect(createFilePicker().pickFiles(ANY_FILE)).rejects.toMatchObject({
    code: 'NULL_PRESENTER',
  });
});

test('releases only the security scopes that a new selection replaces', async () => {
  const filePicker = createFilePicker();
  arrangeSelection({ uri: 'file:///a' }, { uri: 'file:///b' });
  await filePicker.pickFiles(ANY_FILE);
  arrangeSelection({ uri: 'file:///b' });

  await filePicker.pickFiles(ANY_FILE);

  expect(nativeDocumentPicker.releaseSecureAccess).toHaveBeenLastCalledWith([
    'file:///a',
  ]);
});

test('keeps the previous selection readable after a cancellation', async () => {
  const filePicker = createFilePicker();
  arrangeSelection({ uri: 'file:///a' });
  await filePicker.pickFiles(ANY_FILE);
  nativeDocumentPicker.pick.mockRejectedValue(
    createNativeError('OPERATION_CANCELED'),
  );

  await filePicker.pickFiles(ANY_FILE);

  expect(nativeDocumentPicker.releaseSecureAccess).not.toHaveBeenCalledWith([
    'file:///a',
  ]);
});
