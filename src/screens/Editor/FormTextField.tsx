import type { ComponentProps } from 'react';
import { useFormContext, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../components/TextField/TextField';
import type { LicenseForm } from '../../domain/licenseForm';
import { useFormField } from './useFormField';

type TextFieldName = FieldPathByValue<LicenseForm, string>;

export const urlInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'url',
} as const;

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

export function FormTextField({
  name,
  nextName,
  style,
  ...inputProps
}: FormTextFieldProps) {
  const { setFocus } = useFormContext<LicenseForm>();
  const { field, error, viewRef } = useFormField(name);
  return (
    <View ref={viewRef} style={style}>
      <TextField
        {...(!inputProps.multiline && { returnKeyType: 'done' })}
        {...(nextName && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(nextName),
        })}
        {...inputProps}
        ref={field.ref}
        value={field.value}
        error={error}
        onChangeText={field.onChange}
      />
    </View>
  );
}
