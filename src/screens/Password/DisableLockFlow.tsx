import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { useTranslation } from 'react-i18next';
import { PasswordCheck } from '../../containers/PasswordCheck/PasswordCheck';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppDispatch } from '../../store/hooks';
import { disableLock } from '../../store/thunks/lockSettings';
import { PasswordStep, type PasswordFlowProps } from './PasswordStep';

export function DisableLockFlow({ onFinish }: PasswordFlowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();

  async function handleVerified() {
    if (await runAction('disableLock', () => dispatch(disableLock()))) {
      onFinish(t('lock.disableLock.done'));
    }
  }

  return (
    <PasswordStep icon={faLockOpen} message={t('lock.disableLock.message')}>
      <PasswordCheck
        submitLabel={t('lock.disableLock.action')}
        onVerified={handleVerified}
      />
    </PasswordStep>
  );
}
