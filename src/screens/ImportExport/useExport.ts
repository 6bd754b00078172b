import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { getErrorCode } from '../../domain/errors';
import type { MissingFile } from '../../export/writeBackup';
import { useShareTask } from '../../hooks/useShareTask';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { exportLibrary, type ExportFormat } from '../../store/thunks/export';

const MAX_LISTED_FILE_COUNT = 20;

export function useExport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { requestConfirmation, showToast } = useOverlay();
  const { progress, runTask, cancelTask } = useShareTask();

  function confirmMissingFiles(files: MissingFile[]) {
    const lines = files
      .slice(0, MAX_LISTED_FILE_COUNT)
      .map(({ licenseName, title }) =>
        t('transfer.export.missing.file', {
          licenseName,
          title: title ?? t('fields.icon'),
        }),
      );
    if (files.length > lines.length) {
      const count = files.length - lines.length;
      lines.push(t('transfer.export.missing.more', { count }));
    }
    return requestConfirmation({
      title: t('transfer.export.missing.title', { count: files.length }),
      message: [t('transfer.export.missing.message'), '', ...lines].join('\n'),
      confirmLabel: t('transfer.export.missing.confirm'),
    });
  }

  async function startExport(format: ExportFormat) {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.export.warningTitle'),
      message: t('transfer.export.warningMessage'),
      confirmLabel: t('transfer.export.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const outcome = await runTask(task =>
        dispatch(exportLibrary(format, { task, confirmMissingFiles })),
      );
      if (outcome === 'completed') {
        showToast({ message: t('transfer.export.done') });
      }
    } catch (error) {
      const errorCode = getErrorCode(error);
      logFailure(logger, 'exportLibrary', error);
      const cause =
        errorCode === 'diskFull' || errorCode === 'backupTooLarge'
          ? errorCode
          : 'failed';
      showToast({
        message: t(`transfer.export.errors.${cause}`),
        tone: 'danger',
      });
    }
  }

  return { progress, startExport, cancelExport: cancelTask };
}
