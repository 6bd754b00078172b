import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, tones }) => ({
    frame: { gap: 6 },
    error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    errorText: { flex: 1 },
    box: {
      minHeight: sizes.touchTarget + 2,
      flexDirection: 'row',
      alignItems: 'flex-start',
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    activeBox: { borderColor: colors.focusRing },
    invalidBox: { borderColor: tones.danger.text },
    button: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    buttonText: { flex: 1 },
  }),
);
