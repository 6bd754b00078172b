import type { AppLifecycle } from './AppLifecycle';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { Device } from './Device';
import type { FilePicker } from './FilePicker';
import type { FileShareService } from './FileShareService';
import type { FileStore } from './FileStore';
import type { ImageResizer } from './ImageResizer';
import type { InstalledApplications } from './InstalledApplications';
import type { Logger } from './Logger';
import type { MenuCommands } from './MenuCommands';
import type { NativeViews } from './NativeViews';
import type { PasswordHasher } from './PasswordHasher';
import type { PrivacyOverlay } from './PrivacyOverlay';
import type { Reminders } from './Reminders';
import type { SecureStorage } from './SecureStorage';
import type { SettingsStorage } from './SettingsStorage';
import type { SyncStore } from './SyncStore';
import type { UrlOpener } from './UrlOpener';
import type { ZipArchive } from './ZipArchive';

/** Every device capability that the app uses. The entry file provides it. */
export interface Services {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  database: Database;
  device: Device;
  filePicker: FilePicker;
  fileShare: FileShareService;
  fileStore: FileStore;
  imageResizer: ImageResizer;
  installedApplications: InstalledApplications;
  logger: Logger;
  menuCommands: MenuCommands;
  passwordHasher: PasswordHasher;
  privacyOverlay: PrivacyOverlay;
  reminders: Reminders;
  secureStorage: SecureStorage;
  settingsStorage: SettingsStorage;
  syncStore: SyncStore;
  urlOpener: UrlOpener;
  views: NativeViews;
  zipArchive: ZipArchive;
}
