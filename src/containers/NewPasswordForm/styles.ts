import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
}));
