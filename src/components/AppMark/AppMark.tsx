import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTheme } from '../../styles/ThemeContext';
import { Icon } from '../Icon/Icon';
import { Tile } from '../Tile/Tile';

interface AppMarkProps {
  size?: number;
}

export function AppMark({ size = 88 }: AppMarkProps) {
  const { colors } = useTheme();
  return (
    <Tile size={size} color={colors.brandTile}>
      <Icon icon={faKey} size={size * 0.44} color={colors.onBrandTile} />
    </Tile>
  );
}
