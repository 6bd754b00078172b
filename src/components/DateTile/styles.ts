import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, typography }) => ({
  month: { color: colors.onBrandTile, marginBottom: -4, marginTop: 2 },
  day: { ...typography.section, color: colors.onBrandTile },
}));
