import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { DateField } from '../../components/DateField/DateField';
import { useFormField } from './useFormField';

interface FormDateFieldProps {
  name: 'purchaseDate' | 'expiryDate' | 'updatesUntil';
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

export function FormDateField({
  name,
  placeholder,
  style,
}: FormDateFieldProps) {
  const { t } = useTranslation();
  const { field, error, viewRef } = useFormField(name);
  return (
    <View ref={viewRef} style={style}>
      <DateField
        label={t(`fields.${name}`)}
        placeholder={placeholder}
        value={field.value}
        error={error}
        onChange={field.onChange}
      />
    </View>
  );
}
