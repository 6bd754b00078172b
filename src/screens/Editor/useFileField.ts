import { useController } from 'react-hook-form';
import type { LicenseForm } from '../../domain/licenseForm';
import { stageFile } from '../../files/stageFile';
import { useFileStaging } from '../../hooks/useFileStaging';

type FileFieldName = `${'keys' | 'customFields'}.${number}.file`;

/** Controls the one file of a key or a custom field. */
export function useFileField(name: FileFieldName) {
  const { field } = useController<LicenseForm, FileFieldName>({ name });
  const staging = useFileStaging(
    stageFile,
    { contentType: 'any', allowsMultiple: false },
    field.onChange,
  );
  return { ...staging, file: field.value, setFile: field.onChange };
}
