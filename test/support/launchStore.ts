import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAppStore } from '../../src/store/store';
import { startEnvironmentUpdates } from '../../src/store/thunks/environment';
import { launchApp } from '../../src/store/thunks/launch';
import { seedLibrary, seedSettings } from './builders';

/** Launches the app without screens and without its background tasks. */
export async function launchStore({
  services = createFakeServices(),
  settings = {},
  ...library
} = {}) {
  await seedLibrary(services, library);
  await seedSettings(services, settings);
  const store = createAppStore(services);
  store.dispatch(startEnvironmentUpdates());
  await store.dispatch(launchApp());
  return { services, store };
}
