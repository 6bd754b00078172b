import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  growing: { flex: 1 },
  singleRowHeader: { flexDirection: 'row', alignItems: 'flex-start' },
  headerActions: { flexDirection: 'row', gap: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityText: { flex: 1, gap: 2 },
  categoryTag: { flexDirection: 'row', marginTop: 2 },
  statusCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statusCard: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
  statusBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  keyRow: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  keyLine: { flexDirection: 'row', gap: spacing.sm },
  keyExtras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  valueRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  staticRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  valueText: { flex: 1, gap: 2 },
  valueIcon: { width: sizes.touchTarget - spacing.sm, alignItems: 'center' },
  footnote: { marginTop: spacing.sm, textAlign: 'center' },
}));
