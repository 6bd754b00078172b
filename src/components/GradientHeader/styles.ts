import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  header: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  content: {
    ...getColumnStyle({ sizes, spacing }),
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  wide: { maxWidth: sizes.wideMaxWidth },
}));
