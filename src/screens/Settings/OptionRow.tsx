import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { ListRow } from '../../components/ListRow/ListRow';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { PickerDialog, type OptionChoice } from './PickerDialog';

/** A longer menu is centered, where it has the window's whole height. */
const MAX_ANCHORED_ITEM_COUNT = 6;

interface OptionRowProps<Value> extends OptionChoice<Value> {
  leading: ReactNode;
  /** `picker` suits a long, ordered list. */
  presentation?: 'menu' | 'picker';
}

export function OptionRow<Value>({
  leading,
  presentation = 'menu',
  ...choice
}: OptionRowProps<Value>) {
  const { showDialog, showMenu } = useOverlay();
  const anchor = useRef<View>(null);
  const { title, options, value, onChange } = choice;

  function handlePress() {
    if (presentation === 'picker') {
      showDialog(close => <PickerDialog {...choice} onClose={close} />);
      return;
    }
    const items = options.map(option => ({
      label: option.label,
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    }));
    showMenu(
      items.length > MAX_ANCHORED_ITEM_COUNT
        ? { title, items }
        : { anchor, items },
    );
  }

  return (
    <ListRow
      ref={anchor}
      title={title}
      value={options.find(option => option.value === value)?.label}
      leading={leading}
      hasChevron
      onPress={handlePress}
    />
  );
}
