import { Pressable, ScrollView } from 'react-native';
import { AppText } from '../../../src/components/AppText/AppText';
import type { OptionPickerProps } from '../../../src/services/NativeViews';
import { useStyles } from './styles';

export function FakeOptionPicker({
  options,
  value,
  accessibilityLabel,
  onChange,
}: OptionPickerProps) {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.optionList}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checkedOption]}>
            <AppText
              variant={isChecked ? 'rowTitle' : 'input'}
              tone={isChecked ? 'primary' : 'secondary'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
