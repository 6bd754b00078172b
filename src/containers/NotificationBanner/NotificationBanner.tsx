import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';

/** Says what to do when reminders cannot be delivered. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { urlOpener } = useServices();
  const runAction = useActionRunner();
  const { permissionStatus, hasFailed } = useAppSelector(
    state => state.reminders,
  );

  function handleOpenSettings() {
    runAction('openNotificationSettings', () =>
      urlOpener.openNotificationSettings(),
    );
  }

  if (permissionStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={faBellSlash}
        message={t('reminders.permission.denied')}
        action={{
          label: t('reminders.permission.openSettings'),
          onPress: handleOpenSettings,
        }}
      />
    );
  }
  return (
    hasFailed && (
      <Banner tone="warning" message={t('reminders.schedulingFailed')} />
    )
  );
}
