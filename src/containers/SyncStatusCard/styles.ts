import { createThemedStyles } from '../../styles/createThemedStyles';

export const ICON_SIZE = 36;

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  // The action wraps below the summary when less than the basis is left.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
  },
  longSummary: { flexBasis: 300 },
  text: { flex: 1 },
  action: { marginLeft: 'auto', maxWidth: '100%' },
}));
