import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  swatch: { width: '20%', alignItems: 'center' },
  ring: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.raisedSurface,
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.text },
}));
