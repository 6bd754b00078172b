import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { NewPasswordForm } from '../../containers/NewPasswordForm/NewPasswordForm';
import { biometryIcons } from '../../containers/PasswordCheck/biometryIcons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableBiometrics, enableLock } from '../../store/thunks/lockSettings';
import { PasswordStep, type PasswordFlowProps } from './PasswordStep';

export function EnableLockFlow({ onFinish }: PasswordFlowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const biometryType = useAppSelector(state => state.lock.biometryType);
  const [isBiometricSelected, setIsBiometricSelected] = useState(false);

  async function handleSubmit(password: string) {
    await dispatch(enableLock(password));
    const isComplete =
      !isBiometricSelected ||
      (await runAction('enableBiometrics', () => dispatch(enableBiometrics())));
    if (isComplete) {
      onFinish(t('lock.enableLock.done'));
    } else {
      onFinish(t('lock.enableLock.biometricFailed'), 'danger');
    }
  }

  return (
    <PasswordStep icon={faLock} message={t('lock.enableLock.message')}>
      <NewPasswordForm
        submitLabel={t('lock.enableLock.action')}
        onSubmit={handleSubmit}>
        {biometryType && (
          <Card hasSeparators>
            <SwitchRow
              title={t(`lock.unlockWith.${biometryType}`)}
              leading={
                <IconTile icon={biometryIcons[biometryType]} color="mint" />
              }
              value={isBiometricSelected}
              onChange={setIsBiometricSelected}
            />
          </Card>
        )}
      </NewPasswordForm>
    </PasswordStep>
  );
}
