import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  small: { width: 36, height: 36 },
  plain: {},
  chip: { backgroundColor: colors.chip },
  onGradient: { backgroundColor: colors.gradientChip },
}));
