import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  screen: { flex: 1 },
  list: {
    ...getColumnStyle({ sizes, spacing }),
    paddingTop: spacing.lg,
    paddingBottom: 2 * spacing.xxxl,
  },
  row: { marginBottom: spacing.sm },
  hint: { marginTop: spacing.sm, textAlign: 'center' },
}));
