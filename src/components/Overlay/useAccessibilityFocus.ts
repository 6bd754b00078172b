import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { ConcealmentContext } from '../ConcealmentContext';

/** Returns a ref whose view takes the VoiceOver focus when it appears. */
export function useAccessibilityFocus() {
  const ref = useRef<View>(null);
  const isConcealed = useContext(ConcealmentContext);
  useEffect(() => {
    if (ref.current && !isConcealed) {
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }
  }, [isConcealed]);
  return ref;
}
