import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  footnote: { paddingHorizontal: spacing.lg },
}));
