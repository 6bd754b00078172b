import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { iconTileColors, type StatusTone } from '../../styles/colors';
import { useTheme } from '../../styles/ThemeContext';
import { Icon } from '../Icon/Icon';
import { Tile } from '../Tile/Tile';

interface IconTileProps {
  icon: IconDefinition;
  color?: keyof typeof iconTileColors;
  /** Status colors, which override `color`. */
  tone?: StatusTone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = 'gray',
  tone,
  size = 30,
  isRound,
}: IconTileProps) {
  const { colors, tones } = useTheme();
  const { text, fill } = tone
    ? tones[tone]
    : { text: colors.onLightTile, fill: iconTileColors[color] };
  return (
    <Tile size={size} isRound={isRound} color={fill}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={text} />
    </Tile>
  );
}
