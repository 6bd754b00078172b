import { faPaste } from '@fortawesome/free-regular-svg-icons/faPaste';
import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DropZone } from '../../components/DropZone/DropZone';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import type { FileReference } from '../../domain/fileReference';
import { normalizeKeyValue } from '../../domain/license';
import type { LicenseForm } from '../../domain/licenseForm';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { AddFileButton } from './AddFileButton';
import { FileEntry } from './FileEntry';
import { FormTextField } from './FormTextField';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';
import { useFileField } from './useFileField';

interface KeyEntryProps {
  index: number;
  onRemove: () => void;
}

export function KeyEntry({ index, onRemove }: KeyEntryProps) {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  const { clipboard, views } = useServices();
  const { showToast } = useOverlay();
  const runAction = useActionRunner();
  const position = index + 1;
  const valueName = `keys.${index}.keyValue` as const;
  const { getValues, setValue } = useFormContext<LicenseForm>();
  const { errors } = useFormState<LicenseForm>({ name: valueName });
  const isKeyMissing =
    errors.keys?.[index]?.keyValue?.message === 'keyRequired';
  const { file, setFile, addFiles, pickFiles } = useFileField(
    `keys.${index}.file`,
  );

  async function pasteKey() {
    const keyValue = normalizeKeyValue(await clipboard.getText());
    if (keyValue) {
      setValue(valueName, keyValue, { shouldDirty: true });
    } else {
      showToast({ message: t('editor.keys.emptyClipboard'), tone: 'info' });
    }
  }

  function moveToAttachments(keyFile: FileReference) {
    setValue('attachments', [...getValues('attachments'), keyFile], {
      shouldDirty: true,
    });
    setFile(null);
  }

  return (
    <DropZone testID={`key-${position}-drop-target`} onDrop={addFiles}>
      <Card style={styles.keyCard}>
        <views.VerbatimTextScope>
          <FormTextField
            name={valueName}
            label={t('fields.numberedKey', { position })}
            placeholder={t('editor.keys.placeholder')}
            isMono
            multiline
            trailing={
              <IconButton
                icon={faPaste}
                label={t('editor.keys.paste', { position })}
                onPress={() => runAction('pasteKey', pasteKey)}
              />
            }
          />
        </views.VerbatimTextScope>
        {file && isKeyMissing && (
          <View style={styles.leftAligned}>
            <Pill
              label={t('editor.keys.keepAsAttachment')}
              icon={faPaperclip}
              onPress={() => moveToAttachments(file)}
            />
          </View>
        )}
        <View style={styles.row}>
          <FormTextField
            name={`keys.${index}.label`}
            label={t('editor.keys.label')}
            accessibilityLabel={t('editor.keys.numberedLabel', { position })}
            placeholder={t('editor.keys.labelPlaceholder')}
            style={widths.medium}
          />
          {!file && (
            <AddFileButton
              accessibilityLabel={t('editor.keys.addFile', { position })}
              style={styles.keyFileButton}
              onPress={pickFiles}
            />
          )}
        </View>
        {file && <FileEntry file={file} onChange={setFile} />}
        <View style={styles.cornerAction}>
          <IconButton
            icon={faTrashCan}
            label={t('editor.keys.remove', { position })}
            size="small"
            tone="secondary"
            onPress={onRemove}
          />
        </View>
      </Card>
    </DropZone>
  );
}
