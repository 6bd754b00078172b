import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { useTask } from '../../hooks/useTask';
import type { ImportResult } from '../../import/commitImport';
import { describeImportFailure } from '../../import/describeImportFailure';
import type { ImportData } from '../../import/importData';
import { type Review } from '../../import/reviewImport';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { importLicenses } from '../../store/thunks/import';
import { useBackOverride } from './useBackOverride';

export function useImportCommit() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useOverlay();
  const { progress, runTask, cancelTask } = useTask();
  // Includes the data, since a later review of the file has other category ids.
  const [outcome, setOutcome] = useState<{
    data: ImportData;
    result: ImportResult;
  }>();

  // An import that is too late to cancel must still show its result and Undo.
  useBackOverride(progress !== null, cancelTask);

  async function startImport(
    review: Review,
    includedRowNumbers: ReadonlySet<number>,
  ) {
    try {
      const result = await runTask(task =>
        dispatch(importLicenses(review, includedRowNumbers, task)),
      );
      if (result) {
        setOutcome({ data: review.data, result });
      } else {
        showToast({ message: t('transfer.progress.cancelled'), tone: 'info' });
      }
    } catch (error) {
      logFailure(logger, 'importLicenses', error);
      showToast({
        message: describeImportFailure(error, t).message,
        tone: 'danger',
      });
    }
  }

  return { progress, outcome, startImport, cancelImport: cancelTask };
}
