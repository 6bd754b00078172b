import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { uniqBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { REVISION_RETENTION_DAYS } from '../../domain/limits';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reviewConflicts } from '../../store/thunks/history';

/** Later licenses move up into the menu as these are reviewed. */
const MAX_MENU_LICENSE_COUNT = 8;

interface ConflictNoticeProps {
  /** Limits the notice to one license. */
  licenseId?: string;
}

/** Leads to each version that lost a conflict, until the user reviews it. */
export function ConflictNotice({ licenseId }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { showMenu, showToast } = useOverlay();
  const { openRoute, pushRoute } = useAppNavigation();
  const conflicts = useAppSelector(
    state => state.history.unreviewedConflicts,
  ).filter(conflict => !licenseId || conflict.licenseId === licenseId);
  const licenses = uniqBy(conflicts, conflict => conflict.licenseId);
  const [firstLicense] = licenses;

  if (!firstLicense) {
    return null;
  }

  function handleKeepAll() {
    runAction('reviewConflicts', async () => {
      await dispatch(
        reviewConflicts(conflicts.map(({ revisionId }) => revisionId)),
      );
      showToast({
        message: t('history.conflict.allKept', {
          count: REVISION_RETENTION_DAYS,
        }),
      });
    });
  }

  function showLicenseMenu() {
    const licenseItems = licenses
      .slice(0, MAX_MENU_LICENSE_COUNT)
      .map(license => ({
        label: license.name,
        icon: faClockRotateLeft,
        onPress: () =>
          openRoute('VersionHistory', { licenseId: license.licenseId }),
      }));
    showMenu({
      title: t('history.conflict.licenses', { count: licenses.length }),
      items: [
        ...licenseItems,
        {
          label: t('history.conflict.keepAll'),
          icon: faCheck,
          onPress: handleKeepAll,
        },
      ],
    });
  }

  const renderBanner = (message: string, onPress: () => void) => (
    <Banner
      tone="warning"
      icon={faClockRotateLeft}
      message={message}
      action={{ label: t('history.conflict.review'), onPress }}
    />
  );

  if (licenseId) {
    return renderBanner(t('history.conflict.thisLicense'), () =>
      pushRoute('VersionHistory', { licenseId }),
    );
  }
  if (licenses.length === 1) {
    return renderBanner(
      t('history.conflict.namedLicense', { name: firstLicense.name }),
      () => openRoute('VersionHistory', { licenseId: firstLicense.licenseId }),
    );
  }
  return renderBanner(
    t('history.conflict.licenses', { count: licenses.length }),
    showLicenseMenu,
  );
}
