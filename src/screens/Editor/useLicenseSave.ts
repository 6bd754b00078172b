import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../domain/errors';
import type { License } from '../../domain/license';
import { MAX_LICENSE_BYTES } from '../../domain/limits';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { saveLicense } from '../../store/thunks/licenses';

const ERROR_CODES = ['licenseTooLarge', 'invalidLicense', 'diskFull'] as const;

export function useLicenseSave(baseline: License) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const { formatFileSize } = useFormatters();
  const dispatch = useAppDispatch();
  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  async function saveEdit(edited: License) {
    setSaveError(undefined);
    try {
      await dispatch(saveLicense({ baseline, edited }));
      setIsSaved(true);
    } catch (error) {
      const errorCode = getErrorCode(error);
      logger.logError({
        operation: 'saveLicense',
        errorCode,
        recordId: baseline.id,
      });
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
