import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, tones }) => ({
    saveError: {
      ...getColumnStyle({ sizes, spacing }),
      paddingVertical: spacing.sm,
    },
    content: { paddingTop: spacing.sm },
    inert: { pointerEvents: 'none' },

    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      gap: spacing.md,
    },
    fill: { flex: 1 },
    keyFileButton: { flexGrow: 1, alignSelf: 'flex-end' },
    leftAligned: { alignItems: 'flex-start' },

    nameRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
    },
    iconButton: { borderRadius: radii.card },
    iconBadge: {
      position: 'absolute',
      right: -spacing.xs,
      bottom: -spacing.xs,
      padding: 6,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
    suggestion: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: tones.info.fill,
    },
    suggestionText: { flexGrow: 1, flexBasis: 100 },

    cornerAction: {
      position: 'absolute',
      top: 0,
      right: spacing.xs,
    },
    keyCard: { paddingTop: spacing.xl },
    entryHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      margin: -spacing.md,
      marginBottom: -spacing.sm,
    },
    sortableEntry: { paddingBottom: spacing.md },
    sortableList: { marginBottom: -spacing.md },
    switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },

    fileRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
    },
    fileButton: {
      minHeight: sizes.touchTarget + 2,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.chip,
    },
    dropPrompt: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
      borderRadius: radii.control,
    },
    centeredText: { textAlign: 'center' },
  }),
);
