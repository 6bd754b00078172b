import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';
import { Tile } from '../Tile/Tile';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface AddButtonProps {
  label: string;
  /** Floats in the lower right corner of its parent, above the home bar. */
  isFloating?: boolean;
  onPress: () => void;
}

export function AddButton({ label, isFloating, onPress }: AddButtonProps) {
  const styles = useStyles();
  const { colors, gradients, sizes, spacing } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.xl);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && [styles.floating, { bottom }]]}>
      <Tile size={isFloating ? 56 : sizes.touchTarget} isRound>
        <Gradient colors={gradients.addButton} direction="toLowerLeft" />
        <Icon icon={faPlus} size={18} color={colors.onLightTile} />
      </Tile>
    </Touchable>
  );
}
