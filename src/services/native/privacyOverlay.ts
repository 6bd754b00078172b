import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import type { PrivacyOverlay } from '../PrivacyOverlay';

interface PrivacyOverlayModule extends PrivacyOverlay {
  hideCover(): void;
}

export function createPrivacyOverlay(): PrivacyOverlay {
  const nativeModule =
    requireNativeModule<PrivacyOverlayModule>('PrivacyOverlay');

  // The same event can lock the app. The cover stays for two more frames, so
  // that the lock screen is mounted before the window is visible.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      requestAnimationFrame(() =>
        requestAnimationFrame(() => nativeModule.hideCover()),
      );
    }
  });

  return {
    setEnabled: isEnabled => nativeModule.setEnabled(isEnabled),
    dismissSystemSheets: () => nativeModule.dismissSystemSheets(),
  };
}
