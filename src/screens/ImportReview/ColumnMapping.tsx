import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { assignTarget } from '../../domain/columnTargets';
import type { Table } from '../../import/importSource';
import { isSecretHeader } from '../../import/table/suggestTargets';
import {
  applyHeaderSetting,
  type TableSettings,
} from '../../import/table/tableSettings';
import { ColumnItem } from './ColumnItem';
import { ListWithFooter } from './ListWithFooter';
import { useStyles } from './styles';
import { useBackOverride } from './useBackOverride';

const MASKED_EXAMPLE = '••••••••';

interface ColumnMappingProps {
  table: Table;
  initialSettings: TableSettings;
  onApply: (settings: TableSettings) => void;
  onCancel: () => void;
}

/** Leaves out empty columns, of which a password manager writes over 100. */
function listColumns({ headers, rows }: Table) {
  return headers.flatMap((header, index) => {
    const example = rows.find(row => row.cells[index])?.cells[index];
    return example ? { index, header, example } : [];
  });
}

export function ColumnMapping({
  table,
  initialSettings,
  onApply,
  onCancel,
}: ColumnMappingProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [settings, setSettings] = useState(initialSettings);
  const { targets, hasHeaderRow } = settings;
  const hasName = targets.includes('name');
  const columns = useMemo(
    () => listColumns(applyHeaderSetting(table, hasHeaderRow)),
    [table, hasHeaderRow],
  );

  useBackOverride(true, onCancel);

  return (
    <ListWithFooter
      header={
        <ScreenHeader title={t('transfer.columns.title')} onCancel={onCancel} />
      }
      introduction={
        <>
          <AppText tone="secondary">{t('transfer.columns.hint')}</AppText>
          {table.unrecognizedHeaderRow && (
            <Card hasSeparators>
              <SwitchRow
                title={t('transfer.columns.hasHeaderRow')}
                value={hasHeaderRow}
                onChange={value =>
                  setSettings({ ...settings, hasHeaderRow: value })
                }
              />
            </Card>
          )}
        </>
      }
      items={columns}
      getKey={column => String(column.index)}
      renderItem={({ index, header, example }) => (
        <ColumnItem
          label={
            header || t('transfer.columns.numbered', { position: index + 1 })
          }
          example={isSecretHeader(header) ? MASKED_EXAMPLE : example}
          target={targets[index] ?? 'ignored'}
          onChange={target =>
            setSettings({
              ...settings,
              targets: assignTarget(targets, index, target),
            })
          }
        />
      )}
      footer={
        <>
          {!hasName && (
            <AppText
              variant="caption"
              tone="warning"
              style={styles.centeredText}>
              {t('transfer.columns.nameRequired')}
            </AppText>
          )}
          <Button
            label={t('transfer.columns.apply')}
            isDisabled={!hasName}
            onPress={() => onApply(settings)}
          />
        </>
      }
    />
  );
}
