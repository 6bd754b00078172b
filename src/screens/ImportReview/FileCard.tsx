import { faFileCode } from '@fortawesome/free-solid-svg-icons/faFileCode';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import type { ImportData } from '../../import/importData';
import type { FormatId } from '../../import/readImportSource';
import { useIsTextLarge } from '../../styles/layout';

export interface FileDescription {
  fileName: string;
  formatId: FormatId;
}

interface FileCardProps extends FileDescription {
  data: ImportData;
  onEditColumns?: () => void;
}

export function FileCard({
  fileName,
  formatId,
  data,
  onEditColumns,
}: FileCardProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const columnsLabel = t('transfer.columns.title');
  const textIcon = data.kind === 'json' ? faFileCode : faFileCsv;
  return (
    <Card hasSeparators>
      <ListRow
        title={fileName}
        titleLineCount={2}
        subtitle={t('transfer.review.fileSummary', {
          format: t(`transfer.formats.${formatId}.name`),
          count: data.rows.length + data.failedRows.length,
        })}
        isEmphasized
        leading={
          <IconTile
            icon={data.files ? faFileZipper : textIcon}
            tone="neutral"
            size={38}
          />
        }
        trailing={
          onEditColumns &&
          !isTextLarge && <Pill label={columnsLabel} onPress={onEditColumns} />
        }
      />
      {onEditColumns && isTextLarge && (
        <ListRow title={columnsLabel} hasChevron onPress={onEditColumns} />
      )}
    </Card>
  );
}
