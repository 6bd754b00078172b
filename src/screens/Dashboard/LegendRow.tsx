import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { useStyles } from './styles';

interface LegendRowProps {
  name: string;
  amount: string;
  color?: string;
}

/** One value of a chart, as text. */
export function LegendRow({ name, amount, color }: LegendRowProps) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${name}, ${amount}`} style={styles.row}>
      {color && <ColorDot color={color} size={10} />}
      <View style={styles.rowTitles}>
        <AppText numberOfLines={2} style={[styles.rowName, styles.legendName]}>
          {name}
        </AppText>
        <AppText style={styles.amount}>{amount}</AppText>
      </View>
    </View>
  );
}
