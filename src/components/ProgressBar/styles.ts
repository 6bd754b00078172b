import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radii.round,
    backgroundColor: colors.separator,
  },
  fill: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
