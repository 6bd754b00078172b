import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
}));
