import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FILE_BYTES } from '../../domain/limits';
import type { ExternalFile } from '../../services/FilePicker';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useOverlay } from '../Overlay/OverlayContext';
import { useStyles } from './styles';

interface DropZoneProps {
  testID: string;
  /** Leaves the text out of the highlight. */
  isCompact?: boolean;
  children: ReactNode;
  onDrop: (files: ExternalFile[]) => void;
}

export function DropZone({
  testID,
  isCompact = false,
  children,
  onDrop,
}: DropZoneProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { DropTarget } = useServices().views;
  const { showToast } = useOverlay();
  const [isDragOver, setIsDragOver] = useState(false);

  return (
    <DropTarget
      testID={testID}
      maxSizeBytes={MAX_FILE_BYTES}
      onDragOverChange={setIsDragOver}
      onDrop={onDrop}
      onError={() =>
        showToast({ message: t('files.errors.unknown'), tone: 'danger' })
      }>
      {children}
      {isDragOver && (
        <View style={styles.dropHighlight}>
          <Icon icon={faDownload} size={20} tone="info" />
          {!isCompact && (
            <AppText variant="control" tone="info">
              {t('files.dropHint')}
            </AppText>
          )}
        </View>
      )}
    </DropTarget>
  );
}
