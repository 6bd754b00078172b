import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(
  ({ colors, fonts, radii, shadows, sizes, spacing }) => ({
    root: { flex: 1 },
    scrim: { backgroundColor: colors.scrim, cursor: 'auto' },
    menuScrim: { opacity: 0.35 },
    centeredArea: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      borderRadius: radii.card,
      backgroundColor: colors.raisedSurface,
      boxShadow: shadows.floating,
    },

    dialog: { width: '100%', maxWidth: 400, borderRadius: radii.pill },
    dialogContent: { gap: spacing.lg, padding: spacing.xl },
    dialogTitles: { gap: spacing.sm },

    anchoredMenu: { position: 'absolute' },
    centeredMenu: { width: '100%', maxWidth: 340 },
    menuContent: { padding: 6 },
    menuTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    menuRow: {
      minHeight: sizes.touchTarget + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    menuGlyph: { width: 18, alignItems: 'center' },
    menuLabels: { flex: 1 },
    monoCaption: { fontFamily: fonts.mono },

    toastArea: {
      position: 'absolute',
      left: spacing.xl,
      right: spacing.xl,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toastBounds: { width: '100%', maxWidth: 440 },
    inert: { pointerEvents: 'none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    toastMessage: { flex: 1, paddingVertical: 13, color: colors.toastText },
    toastAction: {
      maxWidth: '40%',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
    },
    toastActionLabel: { color: colors.toastSuccess, textAlign: 'right' },
  }),
);
