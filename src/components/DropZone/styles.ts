import { StyleSheet } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  dropHighlight: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.info.text,
    borderRadius: radii.card,
    backgroundColor: tones.info.fill,
    opacity: 0.94,
    pointerEvents: 'none',
  },
}));
