import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  icon: { width: 20, alignItems: 'center' },
  text: { flex: 1 },
}));
