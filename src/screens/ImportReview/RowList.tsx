import { useMemo, type ReactNode } from 'react';
import { isImported, type ClassifiedRow } from '../../import/classifyRows';
import type { ImportData } from '../../import/importData';
import { getRowNumber, orderForReview } from '../../import/summarizeRows';
import { FailedItem } from './FailedItem';
import { LicenseItem } from './LicenseItem';
import { ListWithFooter } from './ListWithFooter';

interface RowListProps {
  data: ImportData;
  rows: readonly ClassifiedRow[];
  includedRowNumbers: ReadonlySet<number>;
  header: ReactNode;
  introduction: ReactNode;
  footer: ReactNode;
  /** Absent once the import is committed. */
  onToggleDuplicate?: (rowNumber: number) => void;
}

/** The screen layout that the review and the result share. */
export function RowList({
  data,
  rows,
  includedRowNumbers,
  onToggleDuplicate,
  ...layoutProps
}: RowListProps) {
  const items = useMemo(
    () => orderForReview(rows, data.failedRows),
    [rows, data],
  );
  const categoriesById = useMemo(
    () => new Map(data.categories.map(category => [category.id, category])),
    [data],
  );

  return (
    <ListWithFooter
      {...layoutProps}
      items={items}
      getKey={item => String(getRowNumber(item))}
      renderItem={item =>
        'row' in item ? (
          <LicenseItem
            item={item}
            categoriesById={categoriesById}
            isImported={isImported(item, includedRowNumbers)}
            onToggleDuplicate={
              onToggleDuplicate && (() => onToggleDuplicate(item.row.rowNumber))
            }
          />
        ) : (
          <FailedItem row={item} />
        )
      }
    />
  );
}
