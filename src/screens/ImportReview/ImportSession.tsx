import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../import/importSource';
import type { TableSettings } from '../../import/table/tableSettings';
import { ColumnMapping } from './ColumnMapping';
import { FailureView } from './FailureView';
import { FileCard, type FileDescription } from './FileCard';
import { ProgressView } from './ProgressView';
import { ResultView } from './ResultView';
import { ReviewView } from './ReviewView';
import { useImportCommit } from './useImportCommit';
import { useImportReview } from './useImportReview';

interface ImportSessionProps {
  file: FileDescription;
  source: ImportSource;
  initialSettings: TableSettings;
  header: ReactNode;
  onBack: () => void;
}

/** Leads from a file that was read, through its review, to the result. */
export function ImportSession({
  file,
  source,
  initialSettings,
  header,
  onBack,
}: ImportSessionProps) {
  const { t } = useTranslation();
  const [settings, setSettings] = useState(initialSettings);
  const [isMapping, setIsMapping] = useState(false);
  const [includedRowNumbers, setIncludedRowNumbers] = useState<
    ReadonlySet<number>
  >(new Set());
  const {
    value: review,
    error,
    progress,
    isStale,
  } = useImportReview(source, settings);
  const commit = useImportCommit();

  if (commit.outcome) {
    return (
      <ResultView
        {...commit.outcome}
        includedRowNumbers={includedRowNumbers}
        onBack={onBack}
      />
    );
  }
  if (error) {
    return <FailureView error={error} header={header} onBack={onBack} />;
  }
  if (!review) {
    return (
      <ProgressView
        header={header}
        label={t('transfer.progress.checking')}
        progress={progress}
        onCancel={onBack}
      />
    );
  }
  if (commit.progress !== null) {
    return (
      <ProgressView
        header={header}
        label={t('transfer.progress.importing')}
        progress={commit.progress}
        onCancel={commit.cancelImport}>
        <FileCard {...file} data={review.data} />
      </ProgressView>
    );
  }
  if (isMapping && source.kind === 'table') {
    return (
      <ColumnMapping
        table={source.table}
        initialSettings={settings}
        onApply={newSettings => {
          setSettings(newSettings);
          setIsMapping(false);
        }}
        onCancel={() => setIsMapping(false)}
      />
    );
  }

  const hasColumns = source.kind === 'table' && source.table.rows.length > 0;
  return (
    <ReviewView
      review={review}
      includedRowNumbers={includedRowNumbers}
      isStale={isStale}
      header={header}
      fileCard={
        <FileCard
          {...file}
          data={review.data}
          onEditColumns={hasColumns ? () => setIsMapping(true) : undefined}
        />
      }
      onAnswer={(questionId, answer) =>
        setSettings({
          ...settings,
          answers: { ...settings.answers, [questionId]: answer },
        })
      }
      onIncludeRows={setIncludedRowNumbers}
      onImport={() => commit.startImport(review, includedRowNumbers)}
    />
  );
}
