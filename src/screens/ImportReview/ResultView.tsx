import { useNavigation } from '@react-navigation/native';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { IconTile } from '../../components/IconTile/IconTile';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ImportResult } from '../../import/commitImport';
import type { ImportData } from '../../import/importData';
import { countRows } from '../../import/summarizeRows';
import { useAppDispatch } from '../../store/hooks';
import { undoImport } from '../../store/thunks/import';
import { RowList } from './RowList';
import { useStyles } from './styles';
import { SummaryTiles } from './SummaryTiles';

interface ResultViewProps {
  data: ImportData;
  result: ImportResult;
  includedRowNumbers: ReadonlySet<number>;
  onBack: () => void;
}

export function ResultView({
  data,
  result,
  includedRowNumbers,
  onBack,
}: ResultViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const navigation = useNavigation();
  const { openList } = useAppNavigation();
  const { showToast } = useOverlay();
  const [isUndoing, setIsUndoing] = useState(false);

  const counts = countRows(result.rows, data.failedRows, includedRowNumbers);
  const skippedCount =
    result.rows.length + data.failedRows.length - counts.importedCount;
  const categoryCount = result.changes.filter(
    ({ type }) => type === 'category',
  ).length;
  const title = t('transfer.result.imported', { count: counts.importedCount });
  const facts = [
    categoryCount && t('transfer.result.categories', { count: categoryCount }),
    result.fileCount && t('transfer.result.files', { count: result.fileCount }),
    skippedCount && t('transfer.result.skipped', { count: skippedCount }),
  ].filter(Boolean);
  useAnnouncement(title);

  async function handleUndo() {
    setIsUndoing(true);
    await runAction('undoImport', async () => {
      const count = await dispatch(undoImport(result));
      showToast({
        message:
          count > 0
            ? t('transfer.result.undoneExceptEdited', { count })
            : t('transfer.result.undone'),
      });
      if (navigation.isFocused()) {
        onBack();
      }
    });
    setIsUndoing(false);
  }

  return (
    <RowList
      data={data}
      rows={result.rows}
      includedRowNumbers={includedRowNumbers}
      header={
        <ScreenHeader title={t('transfer.result.title')} onBack={onBack} />
      }
      introduction={
        <>
          <View style={styles.outcome}>
            <IconTile icon={faCircleCheck} tone="success" size={64} isRound />
            <AppText variant="heading" style={styles.centeredText}>
              {title}
            </AppText>
            {facts.length > 0 && (
              <AppText tone="secondary" style={styles.centeredText}>
                {facts.join(' · ')}
              </AppText>
            )}
          </View>
          <SummaryTiles counts={counts} isCommitted />
          <SectionHeader title={t('transfer.review.rows')} />
        </>
      }
      footer={
        <ButtonRow>
          {result.changes.length > 0 && (
            <Button
              variant="secondary"
              label={t('transfer.result.undo')}
              isBusy={isUndoing}
              onPress={handleUndo}
            />
          )}
          <Button
            label={t('common.done')}
            isDisabled={isUndoing}
            onPress={() => openList({ kind: 'all' })}
          />
        </ButtonRow>
      }
    />
  );
}
