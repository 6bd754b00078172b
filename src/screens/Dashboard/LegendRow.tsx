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
    <View accessible aria-label={`${name}, ${amount}`} style={styles.legendRow}>
      {color ? <ColorDot color={color} /> : null}
      <AppText variant="caption" numberOfLines={2} style={styles.shrinking}>
        {name}
      </AppText>
      <AppText variant="label" style={[styles.amount, styles.trailing]}>
        {amount}
      </AppText>
    </View>
  );
}
