import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppRoot } from './navigation/AppRoot';
import { PreferencesProvider } from './navigation/PreferencesProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore } from './store/store';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PreferencesProvider>
              <AppRoot />
            </PreferencesProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
