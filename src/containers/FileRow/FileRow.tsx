import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTranslation } from 'react-i18next';
import { FileTile } from '../../components/FileTile/FileTile';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { FileReference } from '../../domain/fileReference';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFileStatus } from '../../hooks/useFileStatus';
import { useFileSummary } from '../../hooks/useFileSummary';

interface FileRowProps {
  file: FileReference;
}

export function FileRow({ file }: FileRowProps) {
  const { t } = useTranslation();
  const { pushRoute } = useAppNavigation();
  const { status, hasProblem, canRetry, retryTransfer } = useFileStatus(
    file.assetId,
  );
  const summary = useFileSummary(file, status);

  return (
    <ListRow
      title={file.title}
      titleLineCount={2}
      subtitle={summary}
      isEmphasized
      hasChevron={!canRetry}
      leading={
        <FileTile mimeType={file.mimeType} hasProblem={hasProblem} size={38} />
      }
      trailing={
        canRetry && (
          <IconButton
            icon={faRotateRight}
            label={t('files.retryTransfer', { title: file.title })}
            variant="chip"
            size="small"
            onPress={retryTransfer}
          />
        )
      }
      onPress={() => pushRoute('FilePreview', { file })}
    />
  );
}
