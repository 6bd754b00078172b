import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useAppSelector } from '../../store/hooks';

/** Says why reminders cannot be delivered. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { permissionStatus, hasFailed } = useAppSelector(
    state => state.reminders,
  );

  if (permissionStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={faBellSlash}
        message={t('reminders.permission.denied')}
      />
    );
  }
  return (
    hasFailed && (
      <Banner tone="warning" message={t('reminders.schedulingFailed')} />
    )
  );
}
