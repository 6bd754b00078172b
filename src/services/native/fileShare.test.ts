import {
  createNativeError,
  nativeDocumentPicker,
  nativeShare,
} from '../../../test/native/nativeModuleMocks';
import { fileShare } from './fileShare';

const PATH = '/tmp/Invoice #1.pdf';
const URI = 'file:///tmp/Invoice%20%231.pdf';

describe('shareFile', () => {
  test('shares the encoded URI', async () => {
    nativeShare.open.mockResolvedValue({ success: true, message: 'mail' });

    expect(await fileShare.shareFile(PATH)).toBe('completed');
    expect(nativeShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ urls: [URI] }),
    );
  });

  test('reports a dismissed sheet as cancelled', async () => {
    nativeShare.open.mockResolvedValue({ success: false, message: '' });

    expect(await fileShare.shareFile(PATH)).toBe('cancelled');
  });

  test('rejects when the activity fails', async () => {
    nativeShare.open.mockRejectedValue(createNativeError('activityError'));

    await expect(fileShare.shareFile(PATH)).rejects.toThrow('activityError');
  });
});

describe('saveFile', () => {
  test('exports a copy of the file', async () => {
    nativeDocumentPicker.writeDocuments.mockResolvedValue([
      { uri: 'file:///a' },
    ]);

    expect(await fileShare.saveFile(PATH)).toBe('completed');
    expect(nativeDocumentPicker.writeDocuments).toHaveBeenCalledWith({
      sourceUris: [URI],
      copy: true,
    });
  });

  test('reports a dismissed picker as cancelled', async () => {
    nativeDocumentPicker.writeDocuments.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await fileShare.saveFile(PATH)).toBe('cancelled');
  });

  test('passes on any other error', async () => {
    nativeDocumentPicker.writeDocuments.mockRejectedValue(
      createNativeError('NULL_PRESENTER'),
    );

    await expect(fileShare.saveFile(PATH)).rejects.toThrow('NULL_PRESENTER');
  });
});
