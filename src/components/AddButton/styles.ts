import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  button: { borderRadius: radii.round },
  floating: {
    position: 'absolute',
    right: spacing.xl,
    boxShadow: shadows.floating,
  },
}));
