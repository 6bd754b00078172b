import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { Pill } from '../../components/Pill/Pill';
import type { FileReference } from '../../domain/fileReference';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFileStatus } from '../../hooks/useFileStatus';
import { useFileSummary } from '../../hooks/useFileSummary';
import { useStyles } from './styles';

interface FileChipProps {
  file: FileReference;
}

export function FileChip({ file }: FileChipProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { pushRoute } = useAppNavigation();
  const { status, hasProblem, canRetry, retryTransfer } = useFileStatus(
    file.assetId,
  );
  const summary = useFileSummary(file, status);

  return (
    <View style={styles.row}>
      <Pill
        label={file.title}
        icon={hasProblem ? faTriangleExclamation : faFileLines}
        size="small"
        isTruncated
        onPress={() => pushRoute('FilePreview', { file })}
      />
      <AppText
        variant="caption"
        tone={hasProblem ? 'warning' : 'secondary'}
        style={styles.summary}>
        {summary}
      </AppText>
      {canRetry && (
        <IconButton
          icon={faRotateRight}
          label={t('files.retryTransfer', { title: file.title })}
          size="small"
          onPress={retryTransfer}
        />
      )}
    </View>
  );
}
