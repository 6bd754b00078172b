import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Dialog } from '../../components/Overlay/Dialog';
import { useServices } from '../../services/ServicesContext';

export interface OptionChoice<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface PickerDialogProps<Value> extends OptionChoice<Value> {
  onClose: () => void;
}

export function PickerDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerDialogProps<Value>) {
  const { t } = useTranslation();
  const { OptionPicker } = useServices().views;
  const [pickedValue, setPickedValue] = useState(String(value));

  function handleDone() {
    const picked = options.find(option => String(option.value) === pickedValue);
    onClose();
    if (picked) {
      onChange(picked.value);
    }
  }

  return (
    <Dialog
      title={title}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button label={t('common.done')} onPress={handleDone} />
        </>
      }>
      <OptionPicker
        accessibilityLabel={title}
        options={options.map(option => ({
          value: String(option.value),
          label: option.label,
        }))}
        value={pickedValue}
        onChange={setPickedValue}
      />
    </Dialog>
  );
}
