import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/ThemeContext';
import { getToneColor, type TextTone } from '../AppText/getToneColor';
import { styles } from './styles';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

export function Icon({ icon, size = 16, tone = 'primary', color }: IconProps) {
  const theme = useTheme();
  const [width, height, , , pathData] = icon.icon;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.icon}>
      <Path d={String(pathData)} fill={color ?? getToneColor(theme, tone)} />
    </Svg>
  );
}
