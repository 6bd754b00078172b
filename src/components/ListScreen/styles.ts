import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    column: getColumnStyle({ sizes, spacing }),
    introduction: { gap: spacing.md, paddingVertical: spacing.lg },
    spaced: { paddingBottom: spacing.md },
    groupedRow: { backgroundColor: colors.surface, overflow: 'hidden' },
    firstRow: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  }),
);
