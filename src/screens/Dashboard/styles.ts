import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(theme => {
  const { colors, fonts, radii, sizes, spacing } = theme;
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    pinnedHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
    pinnedHeaderContent: { paddingBottom: spacing.md },
    headerBarSlot: { minHeight: sizes.touchTarget },
    yearlyLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
      marginTop: spacing.xs,
    },
    currencies: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      marginVertical: -spacing.xs,
    },
    content: {
      ...getColumnStyle(theme),
      maxWidth: sizes.wideMaxWidth,
      gap: spacing.md,
      paddingTop: spacing.lg,
    },
    columns: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1, gap: spacing.md },
    shrinking: { flexShrink: 1 },

    outlook: { gap: spacing.md },
    outlookTarget: { borderRadius: radii.card },
    outlookCard: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.md },
    outlookFigure: { flex: 1 },

    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowTitles: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    stackedTitles: { flex: 1, gap: spacing.xs },
    paddedRow: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      outlineOffset: -2,
    },
    // The amount wraps below the name when the name would get less than this.
    rowName: { flexGrow: 1, flexBasis: 128, minWidth: 0 },
    trailing: { marginLeft: 'auto' },
    amount: {
      fontFamily: fonts.semiBold,
      fontVariant: ['tabular-nums'],
    },
    footnote: { paddingHorizontal: spacing.xs },

    categoryCard: { padding: spacing.md, paddingRight: spacing.lg },
    donutWithLegend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
    },
    // Wraps below the donut when its widest row does not fit beside it.
    // With flexShrink as well, Yoga would give it a basis of 0 and never wrap.
    legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
    // Yoga would measure a row with a growing child at the card's full width.
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    mergedCategories: {
      gap: spacing.sm,
      marginLeft: spacing.xs,
      paddingLeft: spacing.sm,
      borderLeftWidth: 2,
      borderLeftColor: colors.separator,
    },
    table: { gap: spacing.sm },
    disclosure: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      marginTop: -spacing.xs,
      marginBottom: -spacing.sm,
      borderRadius: radii.small,
    },
  };
});
