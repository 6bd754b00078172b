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
  const textIcon = data.kind === 'json' ? faFileCode : faFileCsv;
  return (
    <Card hasSeparators>
      <ListRow
        title={fileName}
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
          onEditColumns && (
            <Pill label={t('transfer.columns.title')} onPress={onEditColumns} />
          )
        }
      />
    </Card>
  );
}
