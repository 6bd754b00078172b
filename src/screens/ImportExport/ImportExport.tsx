import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TaskProgress } from '../../components/TaskProgress/TaskProgress';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDestinationBack } from '../../hooks/useDestinationBack';
import { FORMAT_IDS, type FormatId } from '../../import/readImportSource';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectLicenseCount } from '../../store/selectors/library';
import { EXPORT_FORMATS } from '../../store/thunks/export';
import { EXPORT_TILES, IMPORT_TILES } from './formatTiles';
import { useExport } from './useExport';

const TILE_SIZE = 36;

export function ImportExport({ navigation }: ScreenProps<'ImportExport'>) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const runAction = useActionRunner();
  const handleBack = useDestinationBack();
  const licenseCount = useAppSelector(selectLicenseCount);
  const { progress, startExport, cancelExport } = useExport();
  const isExporting = progress !== null;

  function handleImport(formatId: FormatId) {
    runAction('pickImportFile', async () => {
      const [file] = await filePicker.pickFiles({
        contentType: 'any',
        allowsMultiple: false,
      });
      if (file) {
        const { path, fileName } = file;
        navigation.navigate('ImportReview', { formatId, path, fileName });
      }
    });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('shell.destinations.ImportExport')}
          onBack={handleBack}
        />
      }
      footer={
        isExporting && (
          <TaskProgress
            label={t('transfer.export.progress')}
            progress={progress}
            onCancel={cancelExport}
          />
        )
      }>
      <SectionHeader title={t('transfer.import.title')} />
      <Card hasSeparators>
        {FORMAT_IDS.map(formatId => (
          <ListRow
            key={formatId}
            title={t(`transfer.formats.${formatId}.name`)}
            subtitle={t(`transfer.formats.${formatId}.hint`)}
            leading={<IconTile {...IMPORT_TILES[formatId]} size={TILE_SIZE} />}
            isEmphasized
            hasChevron
            isDisabled={isExporting}
            onPress={() => handleImport(formatId)}
          />
        ))}
      </Card>

      <SectionHeader
        title={t('transfer.export.title')}
        caption={t('transfer.export.licenseCount', { count: licenseCount })}
      />
      <Card hasSeparators>
        {EXPORT_FORMATS.map(format => (
          <ListRow
            key={format}
            title={t(`transfer.export.formats.${format}.name`)}
            subtitle={t(`transfer.export.formats.${format}.hint`)}
            leading={<IconTile {...EXPORT_TILES[format]} size={TILE_SIZE} />}
            isEmphasized
            hasChevron
            isDisabled={isExporting || licenseCount === 0}
            onPress={() => startExport(format)}
          />
        ))}
      </Card>
      <AppText variant="caption" tone="secondary">
        {t(
          licenseCount === 0 ? 'transfer.export.empty' : 'transfer.export.note',
        )}
      </AppText>
    </ScrollScreen>
  );
}
