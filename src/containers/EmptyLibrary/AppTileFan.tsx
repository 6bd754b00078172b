import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { View } from 'react-native';
import { AppMark } from '../../components/AppMark/AppMark';
import { Gradient } from '../../components/Gradient/Gradient';
import { Icon } from '../../components/Icon/Icon';
import { Tile } from '../../components/Tile/Tile';
import { tileGradients } from '../../styles/colors';
import { useTheme } from '../../styles/ThemeContext';
import { styles } from './styles';

const sideTiles = [
  { icon: faCamera, gradient: tileGradients.blue, style: styles.leftTile },
  { icon: faSliders, gradient: tileGradients.orange, style: styles.rightTile },
];

export function AppTileFan() {
  const { colors } = useTheme();
  return (
    <View style={styles.fan}>
      {sideTiles.map(({ icon, gradient, style }) => (
        <View key={icon.iconName} style={style}>
          <Tile size={68}>
            <Gradient colors={gradient} direction="toLowerRight" />
            <Icon icon={icon} size={28} color={colors.onTileGradient} />
          </Tile>
        </View>
      ))}
      <AppMark size={92} />
    </View>
  );
}
