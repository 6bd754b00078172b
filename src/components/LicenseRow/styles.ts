import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { justifyContent: 'center' },
  selected: { backgroundColor: colors.selectedRow },
  content: {
    minHeight: sizes.standardRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: sizes.touchTarget + spacing.md,
    outlineOffset: -2,
  },
  compactContent: { minHeight: sizes.compactRow },
  largeTextContent: { paddingVertical: spacing.md },
  bulkContent: { paddingRight: spacing.md },
  titles: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  badge: { alignSelf: 'center', marginLeft: -spacing.xs },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  trailing: { position: 'absolute', right: spacing.sm },
}));
