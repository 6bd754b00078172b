import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';
import type { SystemPrompt } from './systemPrompt';

interface AppActivationModule {
  addListener(
    eventName: 'onActivationChange',
    listener: (event: { isActive: boolean }) => void,
  ): void;
}

export function createAppLifecycle(systemPrompt: SystemPrompt): AppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let isInBackground = AppState.currentState === 'background';
  let isBehindOtherApp = false;

  function getState(): LifecycleState {
    return isInBackground || isBehindOtherApp ? 'background' : 'foreground';
  }

  let reportedState = getState();

  function reportChange() {
    if (getState() !== reportedState) {
      reportedState = getState();
      listeners.forEach(listener => listener(reportedState));
    }
  }

  // `inactive` is Face ID, Control Center or a transition, and changes nothing.
  AppState.addEventListener('change', status => {
    if (status === 'active' || status === 'background') {
      isInBackground = status === 'background';
      reportChange();
    }
  });

  requireNativeModule<AppActivationModule>('AppActivation').addListener(
    'onActivationChange',
    ({ isActive }) => {
      isBehindOtherApp = !isActive && !systemPrompt.isShowing();
      reportChange();
    },
  );

  return {
    getState,
    subscribeToState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
