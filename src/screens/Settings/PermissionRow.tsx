import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import type { PermissionStatus } from '../../services/Reminders';
import { useServices } from '../../services/ServicesContext';

interface PermissionRowProps {
  status: PermissionStatus;
}

/** Shows the notification permission, or leads to where it can be granted. */
export function PermissionRow({ status }: PermissionRowProps) {
  const { t } = useTranslation();
  const { urlOpener } = useServices();
  const runAction = useActionRunner();
  const icon = <IconTile icon={faBell} color="mint" />;

  function handleOpenSettings() {
    runAction('openNotificationSettings', () =>
      urlOpener.openNotificationSettings(),
    );
  }

  return status === 'denied' ? (
    <ListRow
      title={t('reminders.permission.openSettings')}
      leading={icon}
      isEmphasized
      hasChevron
      onPress={handleOpenSettings}
    />
  ) : (
    <ListRow
      title={t('reminders.permission.title')}
      value={t(`reminders.permission.${status}`)}
      leading={icon}
    />
  );
}
