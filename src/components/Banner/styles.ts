import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ fonts, radii, sizes, spacing }) => ({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
    },
    dismissible: { paddingRight: spacing.xs },
    message: { flex: 1, paddingVertical: 10, fontFamily: fonts.regular },
    action: {
      maxWidth: '35%',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
    },
    actionLabel: { fontFamily: fonts.bold, textAlign: 'center' },
  }),
);
