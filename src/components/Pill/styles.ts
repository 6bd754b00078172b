import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing }) => ({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    largeTarget: { paddingVertical: 0 },
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 7,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    small: { minHeight: 28, paddingHorizontal: spacing.md },
    regular: { minHeight: 34, paddingHorizontal: 14 },
    large: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
    chip: { backgroundColor: colors.chip },
    onGradient: { backgroundColor: colors.gradientChip },
    primary: { backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);
