import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radii }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  surface: { backgroundColor: colors.surface, borderColor: colors.surface },
  chip: { backgroundColor: colors.chip, borderColor: colors.chip },
  focused: { borderColor: colors.focusRing },
}));
