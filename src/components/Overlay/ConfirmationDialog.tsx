import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { Dialog } from './Dialog';
import type { ConfirmationOptions } from './OverlayContext';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    />
  );
}
