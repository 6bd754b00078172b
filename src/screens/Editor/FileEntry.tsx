import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FileTile } from '../../components/FileTile/FileTile';
import { IconButton } from '../../components/IconButton/IconButton';
import { TextField } from '../../components/TextField/TextField';
import { Touchable } from '../../components/Touchable/Touchable';
import type { FileReference } from '../../domain/fileReference';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFileStatus } from '../../hooks/useFileStatus';
import { useFileSummary } from '../../hooks/useFileSummary';
import { useStyles } from './styles';

interface FileEntryProps {
  file: FileReference;
  /** Receives null when the user removes the file. */
  onChange: (file: FileReference | null) => void;
}

export function FileEntry({ file, onChange }: FileEntryProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { pushRoute } = useAppNavigation();
  const { status, hasProblem } = useFileStatus(file.assetId);
  const summary = useFileSummary(file, hasProblem ? status : null);
  const { fileName } = file;

  function handlePreview() {
    Keyboard.dismiss();
    pushRoute('FilePreview', { file });
  }

  return (
    <View style={styles.fileRow}>
      <Touchable
        label={t('files.previewOf', { fileName })}
        onPress={handlePreview}>
        <FileTile mimeType={file.mimeType} hasProblem={hasProblem} size={46} />
      </Touchable>
      <TextField
        label={t('files.titleOf', { fileName })}
        isLabelHidden
        hint={summary}
        placeholder={fileName}
        returnKeyType="done"
        value={file.title}
        onChangeText={title => onChange({ ...file, title })}
        style={styles.fill}
        trailing={
          <IconButton
            icon={faXmark}
            label={t('files.removeFile', { fileName })}
            size="small"
            tone="secondary"
            onPress={() => onChange(null)}
          />
        }
      />
    </View>
  );
}
