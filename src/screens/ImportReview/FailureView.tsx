import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { describeImportFailure } from '../../import/describeImportFailure';

interface FailureViewProps {
  error: unknown;
  header: ReactNode;
  onMapColumns?: () => void;
  onBack: () => void;
}

export function FailureView({
  error,
  header,
  onMapColumns,
  onBack,
}: FailureViewProps) {
  const { t } = useTranslation();
  const { title, message } = describeImportFailure(error, t);
  useAnnouncement(title);
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon={faFileCircleExclamation}
        tone="danger"
        title={title}
        message={message}
        actions={
          <>
            {onMapColumns && (
              <Button
                label={t('transfer.refusal.mapColumns')}
                onPress={onMapColumns}
              />
            )}
            <Button
              variant={onMapColumns ? 'secondary' : 'primary'}
              label={t('transfer.refusal.chooseAnother')}
              onPress={onBack}
            />
          </>
        }
      />
    </ScrollScreen>
  );
}
