import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { BareInput } from '../TextField/BareInput';
import { useStyles } from './styles';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  /** `surface` is for a gradient, and `chip` for a plain background. */
  variant?: 'surface' | 'chip';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function SearchField({
  label,
  placeholder = label,
  variant = 'surface',
  style,
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        styles[variant],
        isFocused && styles.focused,
        style,
      ]}>
      <Icon icon={faMagnifyingGlass} size={15} tone="secondary" />
      <BareInput
        {...inputProps}
        role="searchbox"
        accessibilityLabel={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={t('common.clearSearch')}
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
