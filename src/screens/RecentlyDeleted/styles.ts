import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
