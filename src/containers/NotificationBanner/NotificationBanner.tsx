import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';

/** Shows whether reminders can be delivered, and what to do if they cannot. */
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
  if (hasFailed) {
    return <Banner tone="warning" message={t('reminders.schedulingFailed')} />;
  }
  if (permissionStatus === null) {
    return null;
  }
  return (
    <Card hasSeparators>
      <ListRow
        leading={<IconTile icon={faBell} color="mint" />}
        title={t('reminders.permission.title')}
        subtitle={
          permissionStatus === 'notDetermined'
            ? t('reminders.permission.notDeterminedHint')
            : undefined
        }
        value={t(`reminders.permission.${permissionStatus}`)}
      />
    </Card>
  );
}
