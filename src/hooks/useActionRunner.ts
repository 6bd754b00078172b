import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../components/Overlay/OverlayContext';
import { logFailure } from '../services/logFailure';
import { useServices } from '../services/ServicesContext';

/**
 * Returns a function that runs a user's action, and logs and shows its
 * failure. It resolves to whether the action succeeded.
 */
export function useActionRunner() {
  const { t } = useTranslation();
  const { logger } = useServices();
  const { showToast } = useOverlay();

  return useCallback(
    async (operation: string, action: () => Promise<unknown>) => {
      try {
        await action();
        return true;
      } catch (error) {
        logFailure(logger, operation, error);
        showToast({ message: t('shell.actionFailed'), tone: 'danger' });
        return false;
      }
    },
    [logger, showToast, t],
  );
}
