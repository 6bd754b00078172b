import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { DropZone } from '../../components/DropZone/DropZone';
import { Icon } from '../../components/Icon/Icon';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Touchable } from '../../components/Touchable/Touchable';
import type { FileReference } from '../../domain/fileReference';
import type { LicenseForm } from '../../domain/licenseForm';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { stageFile } from '../../files/stageFile';
import { useFileStaging } from '../../hooks/useFileStaging';
import { useFormatters } from '../../i18n/useFormatters';
import { FileEntry } from './FileEntry';
import { useStyles } from './styles';

export function AttachmentsSection() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { control, getValues } = useFormContext<LicenseForm>();
  const { field } = useController({ control, name: 'attachments' });
  const { addFiles, pickFiles } = useFileStaging(
    stageFile,
    { contentType: 'any', allowsMultiple: true },
    file => field.onChange([...getValues('attachments'), file]),
  );

  function replaceFile(fileIndex: number, newFile: FileReference | null) {
    field.onChange(
      field.value.flatMap((file, index) =>
        index === fileIndex ? (newFile ?? []) : file,
      ),
    );
  }

  return (
    <>
      <SectionHeader title={t('fields.attachments')} />
      <DropZone testID="attachments-drop-target" onDrop={addFiles}>
        <Card>
          {field.value.map((file, index) => (
            <FileEntry
              key={file.assetId}
              file={file}
              onChange={newFile => replaceFile(index, newFile)}
            />
          ))}
          <Touchable
            label={t('editor.attachments.add')}
            feedback="highlight"
            onPress={pickFiles}
            style={styles.dropPrompt}>
            <Icon icon={faPaperclip} size={18} />
            <AppText variant="control">{t('editor.attachments.add')}</AppText>
            <AppText
              variant="caption"
              tone="secondary"
              style={styles.centeredText}>
              {t('editor.attachments.hint', {
                limit: formatFileSize(MAX_FILE_BYTES),
              })}
            </AppText>
          </Touchable>
        </Card>
      </DropZone>
    </>
  );
}
