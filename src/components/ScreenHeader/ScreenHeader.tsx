import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { useStyles } from './styles';

interface ScreenHeaderProps extends Omit<HeaderBarProps, 'isOnGradient'> {
  isWide?: boolean;
}

export function ScreenHeader({ isWide, ...barProps }: ScreenHeaderProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const marginTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <View style={[styles.header, isWide && styles.wide, { marginTop }]}>
      <HeaderBar {...barProps} />
    </View>
  );
}
