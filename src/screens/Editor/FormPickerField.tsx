import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { PickerField } from '../../components/PickerField/PickerField';
import type { LicenseForm } from '../../domain/licenseForm';

type PickerName = 'currency' | 'licenseType' | 'billingPeriod' | 'updateMode';

interface FormPickerFieldProps<Value extends string> {
  name: PickerName;
  values: readonly Value[];
  style?: StyleProp<ViewStyle>;
  getLabel: (value: Value) => string;
}

export function FormPickerField<Value extends string>({
  name,
  values,
  style,
  getLabel,
}: FormPickerFieldProps<Value>) {
  const { t } = useTranslation();
  const { field } = useController<LicenseForm, PickerName>({ name });
  return (
    <PickerField<string>
      label={t(`fields.${name}`)}
      options={values.map(value => ({ value, label: getLabel(value) }))}
      value={field.value}
      style={style}
      onChange={field.onChange}
    />
  );
}
