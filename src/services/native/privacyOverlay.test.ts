import { emitAppState } from '../../../test/native/emitAppState';
import { createPrivacyOverlay } from './privacyOverlay';

const mockModule = {
  setEnabled: jest.fn(),
  hideCover: jest.fn(),
  dismissSystemSheets: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));
jest.useFakeTimers();

beforeEach(jest.clearAllMocks);

test('enables the native cover', () => {
  createPrivacyOverlay().setEnabled(true);

  expect(mockModule.setEnabled).toHaveBeenCalledWith(true);
});

test('dismisses system sheets natively', () => {
  createPrivacyOverlay().dismissSystemSheets();

  expect(mockModule.dismissSystemSheets).toHaveBeenCalled();
});

test('hides the cover in the second frame after the app becomes active', () => {
  createPrivacyOverlay();

  emitAppState('active');

  jest.runOnlyPendingTimers();
  expect(mockModule.hideCover).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();
  expect(mockModule.hideCover).toHaveBeenCalledTimes(1);
});

test('keeps the cover while the app is inactive', () => {
  createPrivacyOverlay();

  emitAppState('inactive');
  jest.runAllTimers();

  expect(mockModule.hideCover).not.toHaveBeenCalled();
});
