import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  growing: { flex: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cardHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
  cardTitles: { flexGrow: 1, flexBasis: 190, maxWidth: '100%', gap: 2 },
  badge: { alignSelf: 'flex-start', marginBottom: spacing.xs },
  currentKey: { fontFamily: fonts.mono },
  actions: { padding: spacing.lg },
}));
