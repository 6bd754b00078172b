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
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    stackedBody: { flex: 1 },
    message: { paddingVertical: 10, fontFamily: fonts.regular },
    inlineMessage: { flex: 1 },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
    },
    inlineAction: { maxWidth: '45%' },
    actionLabel: { fontFamily: fonts.bold },
  }),
);
