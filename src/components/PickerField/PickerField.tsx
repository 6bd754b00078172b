import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import { useServices } from '../../services/ServicesContext';
import { ExpandedArea } from '../FieldFrame/ExpandedArea';
import { FieldButton } from '../FieldFrame/FieldButton';
import { FieldFrame, type FieldProps } from '../FieldFrame/FieldFrame';
import { useExpansion } from '../FieldFrame/useExpansion';

interface PickerFieldProps<Value extends string> extends FieldProps {
  accessibilityLabel?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) {
  const { OptionPicker } = useServices().views;
  const { isExpanded, toggleExpansion } = useExpansion();
  const label = accessibilityLabel ?? fieldProps.label;

  function handleChange(pickedValue: string) {
    const pickedOption = options.find(option => option.value === pickedValue);
    if (pickedOption) {
      onChange(pickedOption.value);
    }
  }

  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        icon={faSort}
        error={fieldProps.error}
        isExpanded={isExpanded}
        onPress={toggleExpansion}
      />
      {isExpanded && (
        <ExpandedArea>
          <OptionPicker
            accessibilityLabel={label}
            options={options}
            value={value}
            onChange={handleChange}
          />
        </ExpandedArea>
      )}
    </FieldFrame>
  );
}
