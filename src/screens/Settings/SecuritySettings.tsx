import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { AUTO_LOCK_MINUTES } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLockEnabled } from '../../store/selectors/lock';
import { lockApp } from '../../store/thunks/lock';
import { BiometricRow } from './BiometricRow';
import { OptionRow } from './OptionRow';
import { useSetting } from './useSetting';

export function SecuritySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pushRoute } = useAppNavigation();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const biometryType = useAppSelector(state => state.lock.biometryType);
  const autoLockMinutes = useSetting('autoLockMinutes');
  const autoLockOptions = [
    { value: null, label: t('settings.off') },
    ...AUTO_LOCK_MINUTES.map(count => ({
      value: count,
      label: t('settings.minuteCount', { count }),
    })),
  ];

  function handleLockChange(shouldEnable: boolean) {
    pushRoute('Password', {
      purpose: shouldEnable ? 'enableLock' : 'disableLock',
    });
  }

  return (
    <>
      <SectionHeader title={t('settings.security')} />
      <Card hasSeparators>
        <SwitchRow
          title={t('settings.appLock')}
          leading={<IconTile icon={faLock} color="lavender" />}
          value={isLockEnabled}
          onChange={handleLockChange}
        />
        {isLockEnabled && biometryType && (
          <BiometricRow biometryType={biometryType} />
        )}
        {isLockEnabled && (
          <OptionRow
            title={t('settings.autoLock')}
            leading={<IconTile icon={faClock} color="rose" />}
            options={autoLockOptions}
            {...autoLockMinutes}
          />
        )}
        {isLockEnabled && (
          <ListRow
            title={t('lock.changePassword.title')}
            leading={<IconTile icon={faKey} color="amber" />}
            hasChevron
            onPress={() => pushRoute('Password', { purpose: 'changePassword' })}
          />
        )}
        {isLockEnabled && (
          <ListRow
            title={t('settings.lockNow')}
            leading={<IconTile icon={faShieldHalved} color="cyan" />}
            onPress={() => dispatch(lockApp())}
          />
        )}
      </Card>
    </>
  );
}
