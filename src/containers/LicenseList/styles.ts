import { createThemedStyles } from '../../styles/createThemedStyles';

/** Lets the last row scroll clear of the add button and the home bar. */
const LIST_END_PADDING = 112;

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, backgroundColor: colors.surface },
  growing: { flex: 1 },
  listContent: { paddingBottom: LIST_END_PADDING },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
  },
  columnHeader: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  categoryChip: { maxWidth: 260 },
  recentTitle: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
  recentTile: {
    width: 72,
    marginHorizontal: -spacing.xs / 2,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.small,
  },
  recentName: { maxWidth: '100%' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  toolbarTitle: { flex: 1, minWidth: 110 },
  fullWidth: { width: '100%' },
  toolbarControls: { flexDirection: 'row', alignItems: 'center' },
  selectControl: { marginLeft: spacing.xs },
  cardItem: {
    marginHorizontal: spacing.xl,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstCardItem: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCardItem: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  columnItem: {
    marginHorizontal: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  itemSeparator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    right: spacing.md,
    height: 1,
    backgroundColor: colors.separator,
  },
  placeholder: { paddingHorizontal: spacing.xl },
  emptyLibrary: { paddingTop: spacing.xxxl },
  centeredText: { textAlign: 'center' },
  bulkBar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  bulkSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
