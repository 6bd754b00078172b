import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ radii, sizes }) => ({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  // Visible overflow keeps the shadows of the items from being clipped.
  nestedList: { flexGrow: 0, overflow: 'visible' },
}));
