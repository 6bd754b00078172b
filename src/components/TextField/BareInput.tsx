import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { ActivityContext } from '../ActivityContext';
import { MaxTextScaleContext } from '../AppText/TextScaleLimit';
import { useStyles } from './styles';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a border, which reports typing as activity. */
export function BareInput({
  style,
  onChangeText,
  ...inputProps
}: BareInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const reportActivity = useContext(ActivityContext);
  const maxScale = useContext(MaxTextScaleContext);

  function handleChangeText(text: string) {
    reportActivity();
    onChangeText?.(text);
  }

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}
