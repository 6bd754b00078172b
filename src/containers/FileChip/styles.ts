import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  summary: { flexShrink: 1 },
}));
