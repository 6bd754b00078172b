import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../lock/password';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from './styles';

interface NewPasswordFormProps {
  submitLabel: string;
  /** Further options, above the button. */
  children?: ReactNode;
  /** A rejection shows in the form, since the lock screen covers toasts. */
  onSubmit: (password: string) => Promise<void>;
}

export function NewPasswordForm({
  submitLabel,
  children,
  onSubmit,
}: NewPasswordFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { logger, views } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const password = useController({ control, name: 'password' });
  const confirmation = useController({ control, name: 'confirmation' });
  const count = MIN_PASSWORD_LENGTH;

  const submitForm = handleSubmit(async values => {
    setHasFailed(false);
    try {
      await onSubmit(values.password);
    } catch (error) {
      logFailure(logger, 'savePassword', error);
      setHasFailed(true);
    }
  });

  function handleSave() {
    if (!formState.isSubmitting) {
      submitForm();
    }
  }

  return (
    <views.VerbatimTextScope>
      <View style={styles.form}>
        {/* Below the fields, the keyboard would cover it. */}
        <Banner tone="warning" message={t('lock.newPassword.warning')} />
        <TextField
          ref={password.field.ref}
          label={t('lock.newPassword.label')}
          hint={t('lock.newPassword.hint', { count })}
          error={
            password.fieldState.error &&
            t('lock.newPassword.tooShort', { count })
          }
          isSecure
          autoFocus
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          value={password.field.value}
          onChangeText={password.field.onChange}
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <TextField
          ref={confirmation.field.ref}
          label={t('lock.newPassword.confirmation')}
          error={
            confirmation.fieldState.error && t('lock.newPassword.mismatch')
          }
          isSecure
          autoComplete="new-password"
          returnKeyType="done"
          value={confirmation.field.value}
          onChangeText={confirmation.field.onChange}
          onSubmitEditing={handleSave}
        />
        {children}
        {hasFailed && (
          <Banner tone="danger" message={t('shell.actionFailed')} />
        )}
        <Button
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={handleSave}
        />
      </View>
    </views.VerbatimTextScope>
  );
}
