import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { NewPasswordForm } from '../../containers/NewPasswordForm/NewPasswordForm';
import { catchAndLog } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { disableLock, enableLock } from '../../store/thunks/lockSettings';

/** Without a hash no password can match, and the owner must still get in. */
export function MissingPassword() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function handleSkip() {
    const result = await catchAndLog(
      logger,
      'disableLock',
      dispatch(disableLock()),
    );
    setHasFailed(result === null);
  }

  return (
    <>
      <Card>
        <NewPasswordForm
          submitLabel={t('lock.newPassword.save')}
          onSubmit={password => dispatch(enableLock(password))}
        />
      </Card>
      {hasFailed && <Banner tone="danger" message={t('shell.actionFailed')} />}
      <Button
        variant="text"
        label={t('lock.missingPassword.skip')}
        onPress={handleSkip}
      />
    </>
  );
}
