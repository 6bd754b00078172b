import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../domain/errors';
import type { License } from '../../domain/license';
import { MAX_LICENSE_BYTES } from '../../domain/limits';
import { useFormatters } from '../../i18n/useFormatters';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectVisibleLicenses } from '../../store/selectors/list';
import { listReset } from '../../store/slices/listSlice';
import { saveLicense } from '../../store/thunks/licenses';

const ERROR_CODES = ['licenseTooLarge', 'invalidLicense', 'diskFull'] as const;

export function useLicenseSave(baseline: License, isNew: boolean) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const { formatFileSize } = useFormatters();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  /** A new license that the search or the filter hides would look lost. */
  function revealInList() {
    const licenses = selectVisibleLicenses(store.getState());
    if (!licenses.some(({ id }) => id === baseline.id)) {
      dispatch(listReset({ kind: 'all' }));
    }
  }

  async function saveEdit(edited: License) {
    setSaveError(undefined);
    try {
      await dispatch(saveLicense({ baseline, edited }));
      if (isNew) {
        revealInList();
      }
      setIsSaved(true);
    } catch (error) {
      const errorCode = getErrorCode(error);
      logFailure(logger, 'saveLicense', error, baseline.id);
      const knownCode = ERROR_CODES.find(code => code === errorCode);
      setSaveError(
        t(`editor.saveErrors.${knownCode ?? 'unknown'}`, {
          limit: formatFileSize(MAX_LICENSE_BYTES),
        }),
      );
    }
  }

  return { isSaved, saveError, saveEdit };
}
