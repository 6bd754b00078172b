import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { typography } from '../../styles/typography';
import { getToneColor, type TextTone } from './getToneColor';

type TextVariant = keyof typeof typography;

const headingVariants: TextVariant[] = ['title', 'heading', 'section'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps) {
  const color = getToneColor(useTheme(), tone);
  return (
    <Text
      role={headingVariants.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
