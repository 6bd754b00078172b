export interface UrlOpener {
  openUrl(url: string): Promise<void>;
  /** Opens the system settings in which notifications are allowed. */
  openNotificationSettings(): Promise<void>;
}
