import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, fonts, sizes, spacing, typography }) => ({
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      fontFamily: fonts.regular,
      fontSize: typography.input.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
    },
    scrollable: { maxHeight: 280 },
    mono: { fontFamily: fonts.mono, fontSize: typography.mono.fontSize },
    tall: { minHeight: 104 },
  }),
);
