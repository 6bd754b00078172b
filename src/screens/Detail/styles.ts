import { StyleSheet } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { getColumnStyle } from '../../styles/getColumnStyle';

export const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: {
      ...getColumnStyle({ sizes, spacing }),
      gap: spacing.md,
      paddingTop: spacing.lg,
    },
    bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    barBackground: {
      ...StyleSheet.absoluteFill,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      overflow: 'hidden',
    },
    barRow: {
      ...getColumnStyle({ sizes, spacing }),
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      gap: spacing.md,
    },
    barTitle: { flex: 1 },
    belowBar: { marginTop: sizes.touchTarget + spacing.md },
    actions: { flexDirection: 'row', gap: spacing.sm },
    identity: { flexDirection: 'row', gap: spacing.lg },
    identityText: { flex: 1, justifyContent: 'center', gap: 2 },
    categoryTag: { flexDirection: 'row', marginTop: 2 },
    statusCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    statusCard: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
    statusBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
    keyRow: {
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      paddingVertical: spacing.md,
    },
    keyLine: { flexDirection: 'row', gap: spacing.sm },
    keyExtras: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      marginBottom: -spacing.xs,
    },
    valueRow: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      outlineOffset: -2,
    },
    staticRow: {
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'space-between',
    },
    valueText: { flex: 1, gap: 2 },
    valueIcon: { width: sizes.touchTarget - spacing.sm, alignItems: 'center' },
    footnote: { marginTop: spacing.sm, textAlign: 'center' },
  }),
);
