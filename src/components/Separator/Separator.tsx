import { View } from 'react-native';
import { useStyles } from './styles';

/** A line between two rows, inset by the rows' horizontal padding. */
export function Separator() {
  return <View style={useStyles().separator} />;
}
