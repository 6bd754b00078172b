import { useWindowDimensions } from 'react-native';

export type Layout = 'phone' | 'split' | 'sidebar';

const splitMinWidth = 700;
const sidebarMinWidth = 1100;

export function getLayout(windowWidth: number): Layout {
  if (windowWidth >= sidebarMinWidth) {
    return 'sidebar';
  }
  return windowWidth >= splitMinWidth ? 'split' : 'phone';
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions().width);
}
