import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, shadows, spacing }) => ({
    card: {
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    rows: { borderRadius: radii.card, overflow: 'hidden' },
  }),
);
