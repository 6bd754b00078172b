import { Picker } from '@react-native-picker/picker';
import type { OptionPickerProps } from '../../NativeViews';
import { useStyles } from './styles';

export function OptionPicker({
  options,
  value,
  accessibilityLabel,
  onChange,
}: OptionPickerProps) {
  const styles = useStyles();

  return (
    <Picker
      selectedValue={value}
      accessibilityLabel={accessibilityLabel}
      itemStyle={styles.wheelItem}
      onValueChange={selectedValue => onChange(selectedValue)}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );
}
