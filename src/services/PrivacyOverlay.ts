export interface PrivacyOverlay {
  /** While enabled, a native cover hides the window in the app switcher. */
  setEnabled(isEnabled: boolean): void;
  /** Closes any system picker or share sheet, which sit above the app. */
  dismissSystemSheets(): void;
}
