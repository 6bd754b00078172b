import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeContext';

/** Returns a hook whose style sheet is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create<Styles>(createStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
