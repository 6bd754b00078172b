import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { getI18n } from '../i18n/getI18n';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectLocale } from '../store/selectors/session';
import { ThemeProvider } from '../styles/ThemeContext';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Applies the language and appearance settings. */
export function PreferencesProvider({ children }: PreferencesProviderProps) {
  const { device } = useServices();
  const locale = useAppSelector(selectLocale);
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => device.setColorScheme(appearance), [appearance, device]);

  return (
    <I18nextProvider i18n={getI18n(locale)}>
      <ThemeProvider colorScheme={colorScheme}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
