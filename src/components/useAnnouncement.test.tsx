import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ConcealmentContext } from './ConcealmentContext';
import { useAnnouncement } from './useAnnouncement';

beforeEach(() => jest.clearAllMocks());

test('a message is announced', () => {
  renderHook(() => useAnnouncement('Key copied'));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Key copied', { queue: true });
});

test('a message beneath the lock screen is not announced', () => {
  renderHook(() => useAnnouncement('Restored Photo Editor'), {
    wrapper: ({ children }) => (
      <ConcealmentContext value={true}>{children}</ConcealmentContext>
    ),
  });

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).not.toHaveBeenCalled();
});
