import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import type { DeletedLicense } from '../../database/historyRepository';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useThrottle } from '../../hooks/useThrottle';
import { useAppDispatch } from '../../store/hooks';
import {
  purgeDeletedLicenses,
  restoreDeletedLicenses,
} from '../../store/thunks/history';

function summarizeLicenses(licenses: readonly DeletedLicense[]) {
  return {
    ids: licenses.map(license => license.id),
    count: licenses.length,
    /** Defined for exactly one license. */
    name: licenses.length === 1 ? licenses[0]?.name : undefined,
  };
}

export function useDeletedLicenseActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  // The next license takes the pressed row's position.
  const runThrottled = useThrottle();
  const { requestConfirmation, showToast } = useOverlay();

  function restoreLicenses(licenses: readonly DeletedLicense[]) {
    const { ids, count, name } = summarizeLicenses(licenses);
    runAction('restoreDeletedLicenses', async () => {
      await dispatch(restoreDeletedLicenses(ids));
      showToast({
        message: name
          ? t('history.deleted.restored', { name })
          : t('history.deleted.restoredAll', { count }),
      });
    });
  }

  async function purgeLicenses(licenses: readonly DeletedLicense[]) {
    const { ids, count, name } = summarizeLicenses(licenses);
    const isConfirmed = await requestConfirmation({
      title: name
        ? t('history.deleted.purgeTitle', { name })
        : t('history.deleted.purgeAllTitle', { count }),
      message: t('history.deleted.purgeMessage'),
      confirmLabel: t('history.deleted.purge'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction('purgeDeletedLicenses', async () => {
        await dispatch(purgeDeletedLicenses(ids));
        showToast({ message: t('history.deleted.purged') });
      });
    }
  }

  return {
    restoreLicenses: (licenses: readonly DeletedLicense[]) =>
      runThrottled(() => restoreLicenses(licenses)),
    purgeLicenses,
  };
}
