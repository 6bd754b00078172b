import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  touchable: { cursor: 'pointer', outlineColor: colors.focusRing },
  hoverOpacity: { opacity: 0.85 },
  hoverFill: { backgroundColor: colors.hover },
  pressedOpacity: { opacity: 0.6 },
  pressedFill: { backgroundColor: colors.separator },
  disabled: { opacity: 0.4, cursor: 'auto' },
}));
