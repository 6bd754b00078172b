import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ radii }) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
}));
