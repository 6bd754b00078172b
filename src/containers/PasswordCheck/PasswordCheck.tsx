import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEnabledBiometryType } from '../../store/selectors/lock';
import { loadPasswordHash } from '../../store/thunks/authentication';
import { biometryIcons } from './biometryIcons';
import { useStyles } from './styles';
import { useAuthentication } from './useAuthentication';
import { useLockoutSeconds } from './useLockoutSeconds';

interface PasswordCheckProps {
  submitLabel: string;
  /** Turning true shows the biometric prompt without a tap. */
  isPromptRequested?: boolean;
  onPromptShown?: () => void;
  onVerified: () => unknown;
}

/** Asks for the current password, or for biometrics where they are on. */
export function PasswordCheck({
  submitLabel,
  isPromptRequested = false,
  onPromptShown,
  onVerified,
}: PasswordCheckProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { VerbatimTextScope } = useServices().views;
  const biometryType = useAppSelector(selectEnabledBiometryType);
  const isKeychainUnreadable = useAppSelector(
    state => state.lock.hashStatus === 'unreadable',
  );
  const lockoutSeconds = useLockoutSeconds();
  const isLockedOut = lockoutSeconds > 0;
  const authentication = useAuthentication(onVerified);
  const { errorCode, inputRef, isBusy } = authentication;

  function handleRetry() {
    authentication.clearError();
    dispatch(loadPasswordHash());
  }

  const showRequestedPrompt = useEffectEvent(() => {
    onPromptShown?.();
    if (biometryType) {
      authentication.submitBiometrics();
    }
  });

  useEffect(() => {
    if (isPromptRequested) {
      showRequestedPrompt();
    }
  }, [isPromptRequested]);

  useAnnouncement(isLockedOut ? t('lock.lockoutAnnouncement') : undefined);

  function renderProblem() {
    if (isKeychainUnreadable) {
      return (
        <>
          <Banner tone="danger" message={t('lock.keychainError')} />
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={handleRetry}
          />
        </>
      );
    }
    if (isLockedOut) {
      const message = t('lock.lockout', { count: lockoutSeconds });
      return <Banner tone="warning" icon={faHourglassHalf} message={message} />;
    }
    return (
      errorCode && (
        <Banner tone="danger" message={t(`lock.errors.${errorCode}`)} />
      )
    );
  }

  return (
    <View style={styles.form}>
      <VerbatimTextScope>
        <TextField
          ref={inputRef}
          label={t('lock.password')}
          placeholder={t('lock.password')}
          isLabelHidden
          isSecure
          autoFocus={!(biometryType && isPromptRequested)}
          autoComplete="current-password"
          returnKeyType="go"
          submitBehavior="submit"
          value={authentication.password}
          onChangeText={authentication.editPassword}
          onSubmitEditing={authentication.submitPassword}
        />
      </VerbatimTextScope>
      {renderProblem()}
      <Button
        label={submitLabel}
        isBusy={isBusy}
        isDisabled={isLockedOut}
        onPress={authentication.submitPassword}
      />
      {biometryType && (
        <Button
          variant="text"
          icon={biometryIcons[biometryType]}
          label={t(`lock.useBiometry.${biometryType}`)}
          isDisabled={isBusy}
          style={styles.biometricButton}
          onPress={authentication.submitBiometrics}
        />
      )}
    </View>
  );
}
