import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.xl,
  },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
}));
