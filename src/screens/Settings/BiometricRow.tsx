import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { IconTile } from '../../components/IconTile/IconTile';
import { Dialog } from '../../components/Overlay/Dialog';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { biometryIcons } from '../../containers/PasswordCheck/biometryIcons';
import { PasswordCheck } from '../../containers/PasswordCheck/PasswordCheck';
import { useActionRunner } from '../../hooks/useActionRunner';
import type { BiometryType } from '../../services/SecureStorage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  disableBiometrics,
  enableBiometrics,
} from '../../store/thunks/lockSettings';

interface BiometricRowProps {
  biometryType: BiometryType;
}

/** Turning it on needs the password, since biometrics can then replace it. */
export function BiometricRow({ biometryType }: BiometricRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const { showDialog } = useOverlay();
  const isEnabled = useAppSelector(state => state.settings.biometricEnabled);

  function handleChange(shouldEnable: boolean) {
    if (!shouldEnable) {
      runAction('disableBiometrics', () => dispatch(disableBiometrics()));
      return;
    }
    showDialog(close => (
      <Dialog
        title={t(`lock.unlockWith.${biometryType}`)}
        message={t('lock.enableBiometrics.message')}>
        <PasswordCheck
          submitLabel={t('lock.enableBiometrics.action')}
          onVerified={() => {
            close();
            runAction('enableBiometrics', () => dispatch(enableBiometrics()));
          }}
        />
        <Button variant="text" label={t('common.cancel')} onPress={close} />
      </Dialog>
    ));
  }

  return (
    <SwitchRow
      title={t(`settings.biometry.${biometryType}`)}
      leading={<IconTile icon={biometryIcons[biometryType]} color="mint" />}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
