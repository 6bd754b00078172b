import { useWindowDimensions } from 'react-native';

export type Layout = 'phone' | 'split' | 'sidebar';

const splitMinWidth = 700;
const sidebarMinWidth = 1100;
const largeFontScale = 1.3;

export function getLayout(windowWidth: number): Layout {
  if (windowWidth >= sidebarMinWidth) {
    return 'sidebar';
  }
  return windowWidth >= splitMinWidth ? 'split' : 'phone';
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions().width);
}

/** True at the text sizes where a row stacks its parts instead of sharing a line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= largeFontScale;
}
