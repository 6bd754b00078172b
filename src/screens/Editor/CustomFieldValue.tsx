import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField/DateField';
import { DropZone } from '../../components/DropZone/DropZone';
import type { CustomFieldType } from '../../domain/customField';
import type { LicenseForm } from '../../domain/licenseForm';
import { AddFileButton } from './AddFileButton';
import { FileEntry } from './FileEntry';
import { FormTextField, urlInputProps } from './FormTextField';
import { useFileField } from './useFileField';

const inputPropsByType = {
  text: { multiline: true },
  // The decimal pad has no minus sign.
  number: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  url: urlInputProps,
} as const;

function AttachmentValue({ index }: { index: number }) {
  const { t } = useTranslation();
  const position = index + 1;
  const { file, setFile, addFiles, pickFiles } = useFileField(
    `customFields.${index}.file`,
  );
  return (
    <DropZone
      testID={`field-${position}-drop-target`}
      isCompact
      onDrop={addFiles}>
      {file ? (
        <FileEntry file={file} onChange={setFile} />
      ) : (
        <AddFileButton
          accessibilityLabel={t('editor.customFields.addFile', { position })}
          onPress={pickFiles}
        />
      )}
    </DropZone>
  );
}

interface DateValueProps {
  name: `customFields.${number}.value`;
  label: string;
  accessibilityLabel: string;
}

function DateValue({ name, ...labels }: DateValueProps) {
  const { field } = useController<LicenseForm, typeof name>({ name });
  return (
    <DateField
      {...labels}
      value={field.value || null}
      onChange={date => field.onChange(date ?? '')}
    />
  );
}

interface CustomFieldValueProps {
  index: number;
  type: CustomFieldType;
}

export function CustomFieldValue({ index, type }: CustomFieldValueProps) {
  const { t } = useTranslation();
  const fieldProps = {
    name: `customFields.${index}.value`,
    label: t('editor.customFields.value'),
    accessibilityLabel: t('editor.customFields.numberedValue', {
      position: index + 1,
    }),
  } as const;

  if (type === 'attachment') {
    return <AttachmentValue index={index} />;
  }
  if (type === 'date') {
    return <DateValue {...fieldProps} />;
  }
  return (
    <FormTextField
      {...fieldProps}
      {...inputPropsByType[type]}
      placeholder={type === 'url' ? t('editor.urlPlaceholder') : undefined}
    />
  );
}
