import { systemClock } from '../../src/services/Clock';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeInstalledApplications } from '../fakes/fakeFileServices';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
  createFakeDevice,
} from '../fakes/fakeSystem';
import {
  createBrowserFilePicker,
  createBrowserFileShare,
  createCanvasImageResizer,
} from './browserFiles';
import { createLocalStorage, openPersistentStores } from './browserStorage';
import { createBrowserViews } from './browserViews';
import { createSampleIcon } from './createSampleIcon';

const macApplicationNames = [
  'Photo Editor',
  'Brushwork',
  'Querybox',
  'Scribe',
  'Diskwise',
  'Mixdeck Pro',
  'Tunnelbay',
  'Codepilot',
  'Wavecut',
  'Fontdrawer',
  'Snapgrid',
  'Clipstack',
];

function createBrowserLifecycle() {
  const lifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.hidden ? 'background' : 'foreground'),
  );
  return lifecycle;
}

function createBrowserConnectivity() {
  const connectivity = createFakeConnectivity();
  const updateConnection = () => connectivity.setConnected(navigator.onLine);
  window.addEventListener('online', updateConnection);
  window.addEventListener('offline', updateConnection);
  updateConnection();
  return connectivity;
}

/** Returns the fakes, with the browser's own capability where it has one. */
export async function createPreviewServices(
  libraryName: string,
  isMac: boolean,
) {
  const { database, fileStore } = await openPersistentStores(libraryName);
  return createFakeServices({
    database,
    fileStore,
    appLifecycle: createBrowserLifecycle(),
    clipboard: {
      setText: text => void navigator.clipboard.writeText(text),
      getText: () => navigator.clipboard.readText(),
    },
    clock: systemClock,
    connectivity: createBrowserConnectivity(),
    device: createFakeDevice({
      isMac,
      getPreferredLocales: () => [...navigator.languages],
    }),
    filePicker: createBrowserFilePicker(fileStore),
    fileShare: createBrowserFileShare(fileStore),
    imageResizer: createCanvasImageResizer(fileStore),
    installedApplications: createFakeInstalledApplications(
      fileStore,
      isMac ? macApplicationNames : [],
      createSampleIcon,
    ),
    logger: { logError: entry => console.warn(JSON.stringify(entry)) },
    secureStorage: createFakeSecureStorage(
      createLocalStorage(`${libraryName}/keychain`),
    ),
    settingsStorage: createLocalStorage(`${libraryName}/settings`),
    views: createBrowserViews(fileStore),
  });
}
