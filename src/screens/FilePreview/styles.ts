import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
      ...getColumnStyle({ sizes, spacing }),
      maxWidth: sizes.wideMaxWidth,
      flex: 1,
      gap: spacing.md,
      paddingTop: spacing.md,
    },
    viewer: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    imageContent: { flex: 1, padding: spacing.lg },
    image: { flex: 1 },
    text: {
      fontFamily: typography.mono.fontFamily,
      fontSize: typography.caption.fontSize,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg,
      paddingBottom: spacing.lg,
    },
    notice: { flexGrow: 1, justifyContent: 'center' },
    summary: { textAlign: 'center' },
  }),
);
