import { faFile } from '@fortawesome/free-solid-svg-icons/faFile';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { BareInput } from '../../components/TextField/BareInput';
import { useServices } from '../../services/ServicesContext';
import { PreviewNotice } from './PreviewNotice';
import { useStyles } from './styles';
import type { PreviewState } from './usePreview';

const MAX_ZOOM_SCALE = 5;

interface PreviewContentProps {
  title: string;
  preview: PreviewState;
  onError: () => void;
}

export function PreviewContent({
  title,
  preview,
  onError,
}: PreviewContentProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { PdfViewer } = useServices().views;

  switch (preview.kind) {
    case 'loading':
      return <LoadingState />;
    case 'pdf':
      return <PdfViewer uri={preview.uri} onError={onError} />;
    case 'image':
      return (
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerStyle={styles.imageContent}>
          <Image
            accessible
            role="img"
            aria-label={title}
            source={{ uri: preview.uri }}
            resizeMode="contain"
            onError={onError}
            style={styles.image}
          />
        </ScrollView>
      );
    case 'text':
      // Unlike Text, an input lays out lazily and lets the user select a range.
      return (
        <BareInput
          readOnly
          multiline
          aria-label={title}
          value={preview.text}
          style={styles.text}
        />
      );
    case 'none':
      return (
        <PreviewNotice
          icon={faFile}
          title={t('files.noPreview.title')}
          message={t('files.noPreview.message')}
        />
      );
    case 'failed':
      return (
        <PreviewNotice
          icon={faTriangleExclamation}
          tone="warning"
          title={t('files.status.unreadable')}
          message={t('files.statusHelp.unreadable')}
        />
      );
  }
}
