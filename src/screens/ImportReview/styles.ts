import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: {
      ...getColumnStyle({ sizes, spacing }),
      gap: spacing.sm,
      paddingTop: spacing.md,
    },
    centeredText: { textAlign: 'center' },
    outcome: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingBottom: spacing.sm,
    },

    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    tile: {
      flexGrow: 1,
      minWidth: '30%',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
    },
    pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },

    row: {
      minHeight: sizes.standardRow,
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      outlineOffset: -2,
    },
    rowSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowText: { flex: 1 },
    rowBadge: { maxWidth: '40%' },
    stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
    warning: { flexDirection: 'row', gap: spacing.sm },
    warningIcon: { paddingTop: 3 },
    rowExtra: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    rowAction: {
      flexDirection: 'row',
      marginTop: -spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    details: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    detail: { flexDirection: 'row', gap: spacing.md },
    detailLabel: { flex: 2 },
    detailValue: { flex: 3 },

    column: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    columnSource: { flexGrow: 1, flexBasis: 110, minWidth: 0 },
    fullBasis: { flexBasis: '100%' },
    columnTarget: { flexGrow: 1, flexBasis: 170, minWidth: 0 },
  }),
);
