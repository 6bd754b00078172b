import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../../NativeViews';
import { useStyles } from './styles';

export function PdfViewer({ uri, onError }: PdfViewerProps) {
  const styles = useStyles();

  return (
    <Pdf
      source={{ uri }}
      style={styles.document}
      renderActivityIndicator={() => <ActivityIndicator />}
      // The library's error quotes the path, so it is not passed on.
      onError={() => onError()}
    />
  );
}
