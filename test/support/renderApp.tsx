import { act, render, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { fakeViews } from '../../dev/fakes/views/fakeViews';
import { App } from '../../src/App';
import { seedLibrary, seedSettings } from './builders';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function createTestServices(overrides = {}) {
  return createFakeServices({ views: fakeViews, ...overrides });
}

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushPromises() {
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

export async function advanceTime(services, durationMs) {
  act(() => services.clock.advanceTime(durationMs));
  await flushPromises();
}

function setWindowWidth(width) {
  const size = { width, height: 900, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Renders the whole app on the services' existing data, as a launch does. */
export async function launchApp(services, width = 393) {
  setWindowWidth(width);
  const app = render(
    // SafeAreaProvider renders nothing until it has insets to start from.
    <SafeAreaInsetsContext value={ZERO_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await flushPromises();
  return { app, services, user: userEvent.setup() };
}

/** Stores `licenses`, `categories` and `settings`, then launches the app. */
export async function renderApp({
  services = createTestServices(),
  settings = {},
  width = 393,
  ...library
} = {}) {
  await seedLibrary(services, library);
  await seedSettings(services, settings);
  return launchApp(services, width);
}
