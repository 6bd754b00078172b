import { AccessibilityInfo } from 'react-native';

/** Adds the VoiceOver calls that react-native-web lacks. They do nothing. */
export function addAccessibilityStandIns(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}
