import { emitAppState } from '../../../test/native/emitAppState';
import { startTimeZoneCacheResets } from './timeZoneCache';

const mockModule = { addListener: jest.fn(), resetCache: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

beforeEach(jest.clearAllMocks);

test('resets the cache when the time zone changes', () => {
  startTimeZoneCacheResets();

  mockModule.addListener.mock.lastCall[1]();

  expect(mockModule.resetCache).toHaveBeenCalledTimes(1);
});

test('resets the cache when the app becomes active', () => {
  startTimeZoneCacheResets();

  emitAppState('active');

  expect(mockModule.resetCache).toHaveBeenCalledTimes(1);
});
