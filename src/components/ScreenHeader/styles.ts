import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  header: {
    ...getColumnStyle({ sizes, spacing }),
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  wide: { maxWidth: sizes.wideMaxWidth },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cancel: {
    minWidth: 64,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  titleSlot: { flex: 1 },
  centeredTitle: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  formActions: { minWidth: 64 },
}));
