import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  text: { textAlign: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.lg },
}));
