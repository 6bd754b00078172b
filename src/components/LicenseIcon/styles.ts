import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, fonts }) => ({
  image: { width: '100%', height: '100%' },
  initial: { fontFamily: fonts.bold, color: colors.onTileGradient },
}));
