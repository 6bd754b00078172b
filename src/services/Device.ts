export interface Device {
  readonly isMac: boolean;
  readonly appVersion: string;
  /** Returns BCP 47 tags, most preferred first. */
  getPreferredLocales(): string[];
  /** Returns the ISO 4217 codes of the user's region. */
  getPreferredCurrencies(): string[];
  /** Applies the appearance setting to system controls and sheets. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
