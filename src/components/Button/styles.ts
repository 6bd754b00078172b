import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, tones }) => ({
    button: {
      minHeight: sizes.control + 2,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    primary: { backgroundColor: colors.primary },
    secondary: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    destructive: { backgroundColor: tones.danger.fill },
    text: { minHeight: sizes.touchTarget },
    row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
    inRow: { flexGrow: 1, minWidth: '40%' },
    label: { flexShrink: 1, textAlign: 'center' },
  }),
);
