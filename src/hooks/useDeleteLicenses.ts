import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../components/Overlay/OverlayContext';
import { listLicenseFiles, type License } from '../domain/license';
import { REVISION_RETENTION_DAYS } from '../domain/limits';
import { useAppDispatch } from '../store/hooks';
import { restoreDeletedLicenses } from '../store/thunks/history';
import { deleteLicenses } from '../store/thunks/licenses';
import { useActionRunner } from './useActionRunner';

/**
 * Returns a function that asks, deletes and offers Undo. It resolves to
 * whether the licenses were deleted. `onConfirm` runs before the deletion.
 */
export function useDeleteLicenses() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { requestConfirmation, showToast } = useOverlay();

  function describeDeletion(licenses: readonly License[]): string {
    const keyCount = sumBy(licenses, license => license.keys.length);
    const fileCount = sumBy(
      licenses,
      license => listLicenseFiles(license).length,
    );
    return [
      keyCount > 0 && t('detail.delete.keys', { count: keyCount }),
      fileCount > 0 && t('detail.delete.files', { count: fileCount }),
      t('detail.delete.retention', { days: REVISION_RETENTION_DAYS }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return async (
    licenses: readonly License[],
    onConfirm?: () => void,
  ): Promise<boolean> => {
    const ids = licenses.map(license => license.id);
    const onlyName = licenses.length === 1 ? licenses[0]?.name : undefined;
    const isConfirmed = await requestConfirmation({
      title: onlyName
        ? t('detail.delete.namedTitle', { name: onlyName })
        : t('detail.delete.title', { count: ids.length }),
      message: describeDeletion(licenses),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    onConfirm?.();
    return runAction('deleteLicenses', async () => {
      await dispatch(deleteLicenses(ids));
      showToast({
        message: t('detail.delete.done', { count: ids.length }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            runAction('restoreDeletedLicenses', () =>
              dispatch(restoreDeletedLicenses(ids)),
            ),
        },
      });
    });
  };
}
