import { nativeClipboard } from '../../../test/native/nativeModuleMocks';
import { clipboard } from './clipboard';

test('copies the text unchanged', () => {
  clipboard.setText('--BEGIN--\n007');

  expect(nativeClipboard.setString).toHaveBeenCalledWith('--BEGIN--\n007');
});

test('reads the text', async () => {
  nativeClipboard.getString.mockResolvedValue('ABCD-1234');

  expect(await clipboard.getText()).toBe('ABCD-1234');
});
