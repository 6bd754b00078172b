import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: getColumnStyle({ sizes, spacing }),
  wide: { maxWidth: sizes.wideMaxWidth },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
