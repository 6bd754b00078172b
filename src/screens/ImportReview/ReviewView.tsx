import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Card } from '../../components/Card/Card';
import { Pill } from '../../components/Pill/Pill';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { isDuplicate, isImported } from '../../import/classifyRows';
import { resolveCategories } from '../../import/resolveCategories';
import type { Review } from '../../import/reviewImport';
import { countRows } from '../../import/summarizeRows';
import { hasOpenQuestion } from '../../import/table/questions';
import { NewCategories } from './NewCategories';
import { QuestionField } from './QuestionField';
import { ReviewFooter } from './ReviewFooter';
import { RowList } from './RowList';
import { SummaryTiles } from './SummaryTiles';

interface ReviewViewProps {
  review: Review;
  includedRowNumbers: ReadonlySet<number>;
  /** The review does not reflect the latest answer or mapping yet. */
  isStale: boolean;
  header: ReactNode;
  fileCard: ReactNode;
  onAnswer: (questionId: string, answer: string) => void;
  onIncludeRows: (rowNumbers: ReadonlySet<number>) => void;
  onImport: () => void;
}

export function ReviewView({
  review: { data, library, rows, recoverableFileCount },
  includedRowNumbers,
  isStale,
  header,
  fileCard,
  onAnswer,
  onIncludeRows,
  onImport,
}: ReviewViewProps) {
  const { t } = useTranslation();
  const { counts, categories, duplicateRowNumbers } = useMemo(() => {
    const importedRows = rows
      .filter(row => isImported(row, includedRowNumbers))
      .map(({ row }) => row);
    return {
      counts: countRows(rows, data.failedRows, includedRowNumbers),
      categories: resolveCategories(
        data.categories,
        importedRows,
        library.categories,
      ).newCategories.map(category => category.payload),
      duplicateRowNumbers: rows
        .filter(({ status }) => isDuplicate(status))
        .map(({ row }) => row.rowNumber),
    };
  }, [data, library, rows, includedRowNumbers]);
  const includesAll = duplicateRowNumbers.every(rowNumber =>
    includedRowNumbers.has(rowNumber),
  );
  const hasRows = rows.length + data.failedRows.length > 0;

  function handleToggleDuplicate(rowNumber: number) {
    const rowNumbers = new Set(includedRowNumbers);
    if (!rowNumbers.delete(rowNumber)) {
      rowNumbers.add(rowNumber);
    }
    onIncludeRows(rowNumbers);
  }

  const includeAllPill = duplicateRowNumbers.length > 1 && (
    <Pill
      label={t('transfer.review.includeAll')}
      isSelected={includesAll}
      onPress={() =>
        onIncludeRows(new Set(includesAll ? [] : duplicateRowNumbers))
      }
    />
  );
  const introduction = (
    <>
      {fileCard}
      <SummaryTiles counts={counts} />
      {recoverableFileCount > 0 && (
        <Banner
          tone="info"
          message={t('transfer.review.recoverableFiles', {
            count: recoverableFileCount,
          })}
        />
      )}
      {rows.length > 0 && data.questions.length > 0 && (
        <Card>
          {data.questions.map(question => (
            <QuestionField
              key={question.id}
              question={question}
              onAnswer={answer => onAnswer(question.id, answer)}
            />
          ))}
        </Card>
      )}
      {categories.length > 0 && <NewCategories categories={categories} />}
      {hasRows ? (
        <SectionHeader
          title={t('transfer.review.rows')}
          action={includeAllPill}
        />
      ) : (
        <Banner tone="info" message={t('transfer.review.noRows')} />
      )}
    </>
  );

  return (
    <RowList
      data={data}
      rows={rows}
      includedRowNumbers={includedRowNumbers}
      header={header}
      introduction={introduction}
      footer={
        <ReviewFooter
          licenseCount={counts.importedCount}
          hasOtherChanges={categories.length + recoverableFileCount > 0}
          hasOpenQuestion={hasOpenQuestion(data.questions)}
          isBusy={isStale}
          onImport={onImport}
        />
      }
      onToggleDuplicate={handleToggleDuplicate}
    />
  );
}
