import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordForm } from '../../containers/NewPasswordForm/NewPasswordForm';
import { PasswordCheck } from '../../containers/PasswordCheck/PasswordCheck';
import { useAppDispatch } from '../../store/hooks';
import { changePassword } from '../../store/thunks/lockSettings';
import { PasswordStep, type PasswordFlowProps } from './PasswordStep';

export function ChangePasswordFlow({ onFinish }: PasswordFlowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isVerified, setIsVerified] = useState(false);

  async function handleSubmit(password: string) {
    await dispatch(changePassword(password));
    onFinish(t('lock.changePassword.done'));
  }

  return isVerified ? (
    <PasswordStep icon={faKey} message={t('lock.changePassword.message')}>
      <NewPasswordForm
        submitLabel={t('lock.newPassword.save')}
        onSubmit={handleSubmit}
      />
    </PasswordStep>
  ) : (
    <PasswordStep icon={faKey} message={t('lock.changePassword.checkMessage')}>
      <PasswordCheck
        submitLabel={t('lock.changePassword.checkAction')}
        onVerified={() => setIsVerified(true)}
      />
    </PasswordStep>
  );
}
