import type { NativeViews } from '../../src/services/NativeViews';
import type { Services } from '../../src/services/Services';
import { createFakeClock } from './fakeClock';
import {
  createFakeFilePicker,
  createFakeFileShare,
  createFakeImageResizer,
  createFakeInstalledApplications,
} from './fakeFileServices';
import { createFakeReminders } from './fakeReminders';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSyncStore } from './fakeSyncStore';
import {
  createFakeAppLifecycle,
  createFakeClipboard,
  createFakeConnectivity,
  createFakeDevice,
  createFakeLogger,
  createFakeMenuCommands,
  createFakePrivacyOverlay,
  createFakeUrlOpener,
} from './fakeSystem';
import { createFflateZipArchive } from './fflateZipArchive';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';
import { createSqlJsDatabase } from './sqlJsDatabase';
import { webCryptoPasswordHasher } from './webCryptoPasswordHasher';
import { webUtf8Decoder } from './webUtf8Decoder';

type Overrides = Partial<Services> & { fileStore?: MemoryFileStore };

/**
 * Returns the services of one empty device. Callers that render pass `views`;
 * this file imports no React Native, so that command-line tools can use it.
 */
export function createFakeServices(overrides: Overrides = {}) {
  const fileStore = overrides.fileStore ?? createMemoryFileStore();
  const clock = overrides.clock ?? createFakeClock();
  return {
    appLifecycle: createFakeAppLifecycle(),
    clipboard: createFakeClipboard(),
    clock,
    connectivity: createFakeConnectivity(),
    createUuid: () => crypto.randomUUID(),
    database: createSqlJsDatabase(),
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(),
    fileShare: createFakeFileShare(fileStore),
    imageResizer: createFakeImageResizer(fileStore),
    installedApplications: createFakeInstalledApplications(fileStore),
    logger: createFakeLogger(),
    menuCommands: createFakeMenuCommands(),
    passwordHasher: webCryptoPasswordHasher,
    privacyOverlay: createFakePrivacyOverlay(),
    reminders: createFakeReminders(clock),
    secureStorage: createFakeSecureStorage(),
    settingsStorage: createMemoryStorage(),
    syncStore: createFakeSyncStore(),
    urlOpener: createFakeUrlOpener(),
    utf8Decoder: webUtf8Decoder,
    views: {} as NativeViews,
    zipArchive: createFflateZipArchive(fileStore),
    ...overrides,
    fileStore,
  } satisfies Services;
}
