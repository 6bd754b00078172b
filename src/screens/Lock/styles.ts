import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views, and their state.
  concealed: { opacity: 0, pointerEvents: 'none' },
  screen: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  spaceAbove: { flexGrow: 2, minHeight: spacing.xxl },
  spaceBelow: { flexGrow: 3, minHeight: spacing.xxl },
  column: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: spacing.md,
  },
  titles: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  subtitle: { textAlign: 'center' },
}));
