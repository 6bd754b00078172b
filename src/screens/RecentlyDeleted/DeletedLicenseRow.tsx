import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import { ListRow } from '../../components/ListRow/ListRow';
import type { DeletedLicense } from '../../database/historyRepository';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { useIsTextLarge } from '../../styles/layout';

interface DeletedLicenseRowProps {
  license: DeletedLicense;
  onPress: () => void;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedLicenseRow({
  license: { name, iconAssetId, expiresAt },
  onPress,
  onRestore,
  onPurge,
}: DeletedLicenseRowProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const today = useAppSelector(selectToday);
  const iconUri = useAssetUri(iconAssetId);

  function describeRetention(): string {
    if (expiresAt === null) {
      return t('history.needsReview');
    }
    const count = differenceInCalendarDays(expiresAt, parseISO(today));
    return count > 0
      ? t('history.deleted.daysLeft', { count })
      : t('history.deleted.lastDay');
  }

  return (
    <ListRow
      title={name}
      subtitle={describeRetention()}
      isEmphasized
      leading={!isTextLarge && <LicenseIcon name={name} uri={iconUri} />}
      onPress={onPress}
      trailing={
        <>
          <IconButton
            icon={faRotateLeft}
            label={t('history.restoreNamed', { name })}
            variant="chip"
            size="small"
            onPress={onRestore}
          />
          <IconButton
            icon={faTrashCan}
            label={t('history.deleted.purgeNamed', { name })}
            variant="chip"
            size="small"
            tone="danger"
            onPress={onPurge}
          />
        </>
      }
    />
  );
}
