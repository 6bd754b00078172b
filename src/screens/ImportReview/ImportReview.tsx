import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { ImportError } from '../../import/ImportError';
import { findFormatId, readImportSource } from '../../import/readImportSource';
import { getInitialSettings } from '../../import/reviewImport';
import type { TableSettings } from '../../import/table/tableSettings';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { Task } from '../../services/task';
import { ColumnMapping } from './ColumnMapping';
import { FailureView } from './FailureView';
import { ImportSession } from './ImportSession';
import { ProgressView } from './ProgressView';
import { useTaskResult } from './useTaskResult';

/** The file's content lives in this screen's state, and goes when it closes. */
export function ImportReview({
  navigation,
  route,
}: ScreenProps<'ImportReview'>) {
  useMenuCommand('cancel', navigation.goBack);
  const { t } = useTranslation();
  const services = useServices();
  const { path, fileName } = route.params;
  const formatId = findFormatId(route.params.formatId) ?? 'csv';
  const [isMapping, setIsMapping] = useState(false);
  const [manualSettings, setManualSettings] = useState<TableSettings>();

  const readSource = useCallback(
    (task: Task) =>
      readImportSource(formatId, { path, fileName }, services, task),
    [formatId, path, fileName, services],
  );
  const { value, error, progress } = useTaskResult(
    'readImportSource',
    readSource,
  );
  const unmappedSource =
    error instanceof ImportError ? error.details.source : undefined;
  const source = manualSettings ? unmappedSource : value;
  const handleBack = () => navigation.goBack();
  const header = (
    <ScreenHeader title={t('transfer.review.title')} onBack={handleBack} />
  );

  if (source) {
    return (
      <ImportSession
        file={{ fileName, formatId }}
        source={source}
        initialSettings={manualSettings ?? getInitialSettings(source)}
        header={header}
        onBack={handleBack}
      />
    );
  }
  if (unmappedSource && isMapping) {
    return (
      <ColumnMapping
        table={unmappedSource.table}
        initialSettings={getInitialSettings(unmappedSource)}
        onApply={setManualSettings}
        onCancel={() => setIsMapping(false)}
      />
    );
  }
  if (error) {
    return (
      <FailureView
        error={error}
        header={header}
        onMapColumns={unmappedSource && (() => setIsMapping(true))}
        onBack={handleBack}
      />
    );
  }
  return (
    <ProgressView
      header={header}
      label={t('transfer.progress.reading')}
      progress={progress}
      onCancel={handleBack}
    />
  );
}
