import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingsStorage } from './settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads a stored value', async () => {
  await settingsStorage.setItem('viewMode', 'compact');

  expect(await settingsStorage.getItem('viewMode')).toBe('compact');
});

test('reads a missing key as null', async () => {
  expect(await settingsStorage.getItem('missing')).toBeNull();
});

test('rejects when the write fails', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('Failed to write'));

  await expect(settingsStorage.setItem('key', 'value')).rejects.toThrow(
    'Failed to write',
  );
});
