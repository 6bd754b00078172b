import { createThemedStyles } from '../../styles/createThemedStyles';

export const ICON_SIZE = 36;

export const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  icon: { paddingVertical: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The action wraps below the text when less than the basis is left.
  text: { flexGrow: 1, flexBasis: 142, maxWidth: '100%', paddingVertical: 2 },
  longText: { flexBasis: 252 },
}));
