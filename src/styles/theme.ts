import {
  addButtonGradient,
  darkColors,
  darkGradient,
  darkTones,
  lightColors,
  lightGradient,
  lightTones,
} from './colors';
import { fonts, typography } from './typography';

export type ColorScheme = 'light' | 'dark';

const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  gradients: { header: lightGradient, addButton: addButtonGradient },
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { small: 8, control: 12, card: 16, pill: 22, header: 30, round: 999 },
  sizes: {
    touchTarget: 44,
    control: 48,
    standardRow: 66,
    compactRow: 44,
    formMaxWidth: 680,
    wideMaxWidth: 1040,
  },
  /** Values for `boxShadow`. */
  shadows: {
    card: '0 2px 8px rgba(37, 34, 51, 0.06)',
    floating: '0 6px 20px rgba(37, 34, 51, 0.22)',
  },
};

export type Theme = typeof lightTheme;

const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  gradients: { ...lightTheme.gradients, header: darkGradient },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.12)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

export const themes: Record<ColorScheme, Theme> = {
  light: lightTheme,
  dark: darkTheme,
};
