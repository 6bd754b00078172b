import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';
import { Gradient } from '../Gradient/Gradient';
import { useStyles } from './styles';

interface GradientHeaderProps {
  /** Matches the `isWide` of the ScrollScreen, so that the edges align. */
  isWide?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientHeader({
  isWide = false,
  contentStyle,
  children,
}: GradientHeaderProps) {
  const styles = useStyles();
  const { gradients, spacing } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <View style={[styles.header, { paddingTop }]}>
      <Gradient colors={gradients.header} />
      <View style={[styles.content, isWide && styles.wide, contentStyle]}>
        {children}
      </View>
    </View>
  );
}
