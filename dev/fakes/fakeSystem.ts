import type { LifecycleState } from '../../src/services/AppLifecycle';
import type { Device } from '../../src/services/Device';
import type { LogEntry } from '../../src/services/Logger';
import type { MenuCommand } from '../../src/services/MenuCommands';
import { createEmitter } from './emitter';

export function createFakeAppLifecycle() {
  const emitter = createEmitter<LifecycleState>();
  let state: LifecycleState = 'foreground';
  return {
    getState: () => state,
    subscribeToState: emitter.subscribe,
    setState(nextState: LifecycleState) {
      state = nextState;
      emitter.emit(state);
    },
  };
}

export function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    subscribeToConnection(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

export function createFakeClipboard() {
  let content = '';
  return {
    getText: async () => content,
    setText(text: string) {
      content = text;
    },
  };
}

export function createFakeDevice(overrides: Partial<Device> = {}): Device {
  return {
    isMac: false,
    appVersion: '1.0.0',
    getPreferredLocales: () => ['en-US'],
    getPreferredCurrencies: () => ['USD'],
    setColorScheme: () => undefined,
    ...overrides,
  };
}

export function createFakeLogger() {
  const entries: LogEntry[] = [];
  return { entries, logError: (entry: LogEntry) => void entries.push(entry) };
}

export function createFakeUrlOpener() {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url: string) => void openedUrls.push(url),
    openNotificationSettings: async () => void openedUrls.push('app-settings:'),
  };
}

export function createFakeMenuCommands() {
  const emitter = createEmitter<MenuCommand>();
  const menuCommands = {
    titles: {} as Record<string, string>,
    enabledCommands: [] as MenuCommand[],
    setTitles(titles: Record<string, string>) {
      menuCommands.titles = titles;
    },
    setEnabledCommands(commands: MenuCommand[]) {
      menuCommands.enabledCommands = commands;
    },
    subscribeToCommand: emitter.subscribe,
    sendCommand: emitter.emit,
  };
  return menuCommands;
}

export function createFakePrivacyOverlay() {
  const privacyOverlay = {
    isEnabled: false,
    dismissalCount: 0,
    setEnabled(isEnabled: boolean) {
      privacyOverlay.isEnabled = isEnabled;
    },
    dismissSystemSheets() {
      privacyOverlay.dismissalCount += 1;
    },
  };
  return privacyOverlay;
}
