import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { typography } from '../../styles/typography';
import { getToneColor, type TextTone } from './getToneColor';
import { MaxTextScaleContext } from './TextScaleLimit';

type TextVariant = keyof typeof typography;

const headingVariants: TextVariant[] = ['title', 'heading', 'section'];

/** As in iOS's own text styles, large type grows less than body text. */
const maxScales: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.3,
  heading: 1.5,
  section: 1.75,
};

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
  const maxScale = Math.min(
    useContext(MaxTextScaleContext),
    maxScales[variant] ?? Infinity,
  );
  return (
    <Text
      role={headingVariants.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
