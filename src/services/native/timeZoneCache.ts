import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';

interface TimeZoneCacheModule {
  resetCache(): void;
  addListener(eventName: 'onTimeZoneChange', listener: () => void): void;
}

/**
 * Hermes caches the time zone offset and React Native never resets it, so
 * `Date` would keep the time zone of the launch (facebook/hermes#1751).
 */
export function startTimeZoneCacheResets(): void {
  const nativeModule =
    requireNativeModule<TimeZoneCacheModule>('TimeZoneCache');

  nativeModule.addListener('onTimeZoneChange', () => nativeModule.resetCache());
  // After a suspension, the system's notification can follow this event.
  AppState.addEventListener('change', () => nativeModule.resetCache());
}
