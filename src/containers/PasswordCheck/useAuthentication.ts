import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import {
  verifyBiometrics,
  verifyPassword,
} from '../../store/thunks/authentication';

type ErrorCode =
  'empty' | 'incorrect' | 'failed' | 'biometricFailed' | 'biometricUnavailable';

/** Runs one check at a time, and calls `onVerified` when one succeeds. */
export function useAuthentication(onVerified: () => unknown) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [password, setPassword] = useState('');
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const [isBusy, setIsBusy] = useState(false);

  async function runCheck(check: () => Promise<void>) {
    if (!isBusy) {
      setIsBusy(true);
      setErrorCode(undefined);
      await check();
      setIsBusy(false);
    }
  }

  async function checkPassword() {
    if (password === '') {
      setErrorCode('empty');
      return;
    }
    const result = await dispatch(verifyPassword(password));
    if (result === 'correct') {
      await onVerified();
    } else if (result === 'incorrect') {
      setPassword('');
      setErrorCode(result);
    } else if (result === 'failed') {
      setErrorCode(result);
    }
  }

  async function checkBiometrics() {
    const result = await dispatch(verifyBiometrics(t('lock.biometricPrompt')));
    if (result === 'authenticated') {
      await onVerified();
    } else if (result === 'unavailable') {
      setErrorCode('biometricUnavailable');
    } else if (result === 'failed') {
      setErrorCode('biometricFailed');
    }
  }

  return {
    password,
    errorCode,
    isBusy,
    editPassword(text: string) {
      setPassword(text);
      setErrorCode(undefined);
    },
    submitPassword: () => runCheck(checkPassword),
    submitBiometrics: () => runCheck(checkBiometrics),
  };
}
