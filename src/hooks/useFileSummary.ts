import { useTranslation } from 'react-i18next';
import type { FileReference } from '../domain/fileReference';
import { getExtension } from '../files/fileName';
import { useFormatters } from '../i18n/useFormatters';
import type { FileStatus } from './useFileStatus';

/** Returns the type and size, such as `PDF · 84 KB`, followed by `status`. */
export function useFileSummary(
  file: FileReference,
  status: FileStatus | null,
): string {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const summary = t('files.summary', {
    type: getExtension(file.fileName).toUpperCase() || t('files.genericType'),
    size: formatFileSize(file.sizeBytes),
  });
  return status
    ? t('files.summaryWithStatus', {
        summary,
        status: t(`files.status.${status}`),
      })
    : summary;
}
