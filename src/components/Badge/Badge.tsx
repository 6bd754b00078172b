import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { StatusTone } from '../../styles/colors';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface BadgeProps {
  label: string;
  tone: StatusTone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: BadgeProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
