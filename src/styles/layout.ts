import { useWindowDimensions } from 'react-native';

export type Layout = 'phone' | 'split' | 'sidebar';

const SPLIT_MIN_WIDTH = 700;
const SIDEBAR_MIN_WIDTH = 1100;
const LARGE_FONT_SCALE = 1.3;

export function getLayout(windowWidth: number): Layout {
  if (windowWidth >= SIDEBAR_MIN_WIDTH) {
    return 'sidebar';
  }
  return windowWidth >= SPLIT_MIN_WIDTH ? 'split' : 'phone';
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions().width);
}

/** True at the text sizes where a row stacks its parts instead of sharing a line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
