import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  const inputRef = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const [isBusy, setIsBusy] = useState(false);

  async function runCheck(check: () => Promise<boolean>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setErrorCode(undefined);
    if (await check()) {
      await onVerified();
    } else {
      inputRef.current?.focus();
    }
    setIsBusy(false);
  }

  async function checkPassword() {
    if (password === '') {
      setErrorCode('empty');
      return false;
    }
    const result = await dispatch(verifyPassword(password));
    if (result === 'incorrect') {
      setPassword('');
    }
    if (result === 'incorrect' || result === 'failed') {
      setErrorCode(result);
    }
    return result === 'correct';
  }

  async function checkBiometrics() {
    const result = await dispatch(verifyBiometrics(t('lock.biometricPrompt')));
    if (result === 'unavailable') {
      setErrorCode('biometricUnavailable');
    } else if (result === 'failed') {
      setErrorCode('biometricFailed');
    }
    return result === 'authenticated';
  }

  return {
    inputRef,
    password,
    errorCode,
    isBusy,
    clearError: () => setErrorCode(undefined),
    editPassword(text: string) {
      setPassword(text);
      setErrorCode(undefined);
    },
    submitPassword: () => runCheck(checkPassword),
    submitBiometrics: () => runCheck(checkBiometrics),
  };
}
