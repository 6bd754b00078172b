/**
 * Mocks for the native halves of libraries, so that an adapter's test runs the
 * library's real JavaScript. Import this file before the adapter.
 */
import { NativeModules } from 'react-native';

function registerNativeModule<Name extends string>(
  moduleName: string,
  methodNames: Name[],
) {
  const nativeModule = {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
    ...(Object.fromEntries(
      methodNames.map(name => [name, jest.fn()]),
    ) as Record<Name, jest.Mock>),
  };
  NativeModules[moduleName] = nativeModule;
  afterEach(() => methodNames.forEach(name => nativeModule[name].mockReset()));
  return nativeModule;
}

export const nativeClipboard = registerNativeModule('RNCClipboard', [
  'getString',
  'setString',
]);

export const nativeDocumentPicker = registerNativeModule('RNDocumentPicker', [
  'pick',
  'releaseSecureAccess',
  'writeDocuments',
]);

export const nativeKeychain = registerNativeModule('RNKeychainManager', [
  'getGenericPasswordForOptions',
  'getSupportedBiometryType',
  'resetGenericPasswordForOptions',
  'setGenericPasswordForOptions',
]);

export const nativeNetInfo = registerNativeModule('RNCNetInfo', [
  'configure',
  'getCurrentState',
]);

export const nativeNotifee = registerNativeModule('NotifeeApiModule', [
  'cancelDisplayedNotifications',
  'cancelNotification',
  'createTriggerNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'requestPermission',
]);

export const nativeShare = registerNativeModule('RNShare', ['open']);

export const nativeZipArchive = registerNativeModule('RNZipArchive', [
  'listContents',
  'unzip',
  'zipFolder',
]);

/** Returns the error with which a native module rejects a promise. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
