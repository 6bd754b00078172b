import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ConcealmentContext } from './ConcealmentContext';

/** Has VoiceOver speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isConcealed = useContext(ConcealmentContext);
  useEffect(() => {
    if (message && !isConcealed) {
      // Queued, so that several field errors are all spoken.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [isConcealed, message]);
}
