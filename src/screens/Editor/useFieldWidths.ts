import { useWindowDimensions } from 'react-native';

/**
 * Returns styles for the fields of a wrapping row. Fields share a line while
 * their bases fit, and the bases grow with the system's text size.
 */
export function useFieldWidths() {
  const { fontScale } = useWindowDimensions();
  const createStyle = (basis: number, flexGrow: number) => ({
    flexBasis: basis * fontScale,
    flexGrow,
    // With flexShrink instead, Yoga ignores the basis of a lone growing child.
    maxWidth: '100%' as const,
  });
  return {
    narrow: createStyle(100, 1),
    half: createStyle(140, 1),
    medium: createStyle(160, 3),
    wide: createStyle(220, 1),
    /** Leaves room for the inline calendar. */
    date: createStyle(290, 1),
  };
}
