import { randomUUID } from 'expo-crypto';
import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { createAppLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database';
import { createDevice } from './device';
import { createFilePicker } from './filePicker';
import { fileShare } from './fileShare';
import { fileStore } from './fileStore';
import { createImageResizer } from './imageResizer';
import { createInstalledApplications } from './installedApplications';
import { logger } from './logger';
import { createMenuCommands } from './menuCommands';
import { createPasswordHasher } from './passwordHasher';
import { createPrivacyOverlay } from './privacyOverlay';
import { createReminders } from './reminders';
import { createSecureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';
import { syncStore } from './syncStore';
import { createSystemPrompt } from './systemPrompt';
import { startTimeZoneCacheResets } from './timeZoneCache';
import { createUrlOpener } from './urlOpener';
import { createUtf8Decoder } from './utf8Decoder';
import { DatePicker } from './views/DatePicker';
import { DropTarget } from './views/DropTarget';
import { OptionPicker } from './views/OptionPicker';
import { PdfViewer } from './views/PdfViewer';
import { VerbatimTextScope } from './views/VerbatimTextScope';
import { zipArchive } from './zipArchive';

/** Call once: several adapters subscribe to system events permanently. */
export function createNativeServices(): Services {
  // First, so that the other AppState listeners read the current time zone.
  startTimeZoneCacheResets();
  const device = createDevice();
  const systemPrompt = createSystemPrompt();

  return {
    appLifecycle: createAppLifecycle(systemPrompt),
    clipboard,
    clock: systemClock,
    connectivity: createConnectivity(),
    createUuid: randomUUID,
    database: createDatabase(fileStore.libraryDirectory),
    device,
    filePicker: createFilePicker(),
    fileShare,
    fileStore,
    imageResizer: createImageResizer(fileStore),
    installedApplications: createInstalledApplications(device.isMac),
    logger,
    menuCommands: createMenuCommands(),
    passwordHasher: createPasswordHasher(),
    privacyOverlay: createPrivacyOverlay(),
    reminders: createReminders(),
    secureStorage: createSecureStorage(systemPrompt),
    settingsStorage,
    syncStore,
    urlOpener: createUrlOpener(device.isMac),
    utf8Decoder: createUtf8Decoder(),
    views: {
      DatePicker,
      DropTarget,
      OptionPicker,
      PdfViewer,
      VerbatimTextScope,
    },
    zipArchive,
  };
}
