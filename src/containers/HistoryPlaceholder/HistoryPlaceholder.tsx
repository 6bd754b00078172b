import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import type { HistoryQuery } from '../../hooks/useHistoryQuery';

interface HistoryPlaceholderProps {
  header: ReactNode;
  query: HistoryQuery<unknown>;
  /** The empty state. */
  children: ReactNode;
}

/** A history screen whose query is loading, has failed or found nothing. */
export function HistoryPlaceholder({
  header,
  query,
  children,
}: HistoryPlaceholderProps) {
  const { t } = useTranslation();
  const content = query.items ? children : <LoadingState />;
  return (
    <ScrollScreen header={header}>
      {query.hasFailed ? (
        <EmptyState
          icon={faTriangleExclamation}
          tone="danger"
          title={t('history.loadFailed')}
          actions={
            <Button label={t('common.retry')} onPress={query.retryQuery} />
          }
        />
      ) : (
        content
      )}
    </ScrollScreen>
  );
}
