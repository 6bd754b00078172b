import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, fonts }) => ({
  calendar: { alignSelf: 'center' },
  wheelItem: { color: colors.text, fontFamily: fonts.medium },
  document: { flex: 1, backgroundColor: colors.background },
}));
