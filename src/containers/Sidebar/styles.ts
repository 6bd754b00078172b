import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing }) => ({
    sidebar: { flex: 1 },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 60,
      paddingLeft: spacing.xxl,
      paddingRight: spacing.md,
    },
    rows: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    footer: { borderTopWidth: 1, borderTopColor: colors.separator },
    groupHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginTop: spacing.xs,
      paddingLeft: spacing.md,
    },
    groupAction: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
    },
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    filledRow: { backgroundColor: colors.primary },
    tintedRow: { backgroundColor: colors.separator },
    glyph: { width: 20, alignItems: 'center' },
    label: { flex: 1 },
  }),
);
