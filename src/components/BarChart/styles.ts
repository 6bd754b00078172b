import { createThemedStyles } from '../../styles/createThemedStyles';

export const PLOT_HEIGHT = 128;

export const useStyles = createThemedStyles(({ spacing, typography }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  // One line taller than the plot, so that each label centers on its gridline.
  valueAxis: {
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: typography.caption.lineHeight / 2,
  },
  barAxis: { flexDirection: 'row' },
  barLabel: { flex: 1, textAlign: 'center' },
}));
