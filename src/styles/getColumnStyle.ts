import type { ViewStyle } from 'react-native';
import type { Theme } from './theme';

/** The centered column in which a screen's header, content and footer align. */
export function getColumnStyle({
  sizes,
  spacing,
}: Pick<Theme, 'sizes' | 'spacing'>): ViewStyle {
  return {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  };
}
