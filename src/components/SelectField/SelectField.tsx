import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import { useRef } from 'react';
import type { View } from 'react-native';
import { ColorDot } from '../ColorDot/ColorDot';
import { FieldButton } from '../FieldFrame/FieldButton';
import { FieldFrame, type FieldProps } from '../FieldFrame/FieldFrame';
import { useOverlay, type MenuItem } from '../Overlay/OverlayContext';

interface SelectFieldProps extends FieldProps {
  accessibilityLabel?: string;
  placeholder?: string;
  /** The field shows the label and color of the item with `isSelected`. */
  items: MenuItem[];
}

export function SelectField({
  accessibilityLabel,
  placeholder,
  items,
  ...fieldProps
}: SelectFieldProps) {
  const { showMenu } = useOverlay();
  const anchor = useRef<View>(null);
  const selectedItem = items.find(item => item.isSelected);
  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        ref={anchor}
        label={accessibilityLabel ?? fieldProps.label}
        valueText={selectedItem?.label}
        placeholder={placeholder}
        icon={faSort}
        error={fieldProps.error}
        leading={selectedItem?.color && <ColorDot color={selectedItem.color} />}
        onPress={() => showMenu({ anchor, items })}
      />
    </FieldFrame>
  );
}
