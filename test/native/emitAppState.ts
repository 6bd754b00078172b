import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that were added to the Jest preset's AppState mock. */
export function emitAppState(status: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    listener(status);
  }
}
