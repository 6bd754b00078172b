import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListScreen } from '../../components/ListScreen/ListScreen';
import { Pill } from '../../components/Pill/Pill';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { HistoryPlaceholder } from '../../containers/HistoryPlaceholder/HistoryPlaceholder';
import { REVISION_RETENTION_DAYS } from '../../domain/limits';
import { useDestinationBack } from '../../hooks/useDestinationBack';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadDeletedLicenses } from '../../store/thunks/history';
import { DeletedLicenseRow } from './DeletedLicenseRow';
import { useStyles } from './styles';
import { useDeletedLicenseActions } from './useDeletedLicenseActions';

const deletedLicensesQuery = loadDeletedLicenses();

export function RecentlyDeleted({
  navigation,
}: ScreenProps<'RecentlyDeleted'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const handleBack = useDestinationBack();
  const query = useHistoryQuery(deletedLicensesQuery);
  const { restoreLicenses, purgeLicenses } = useDeletedLicenseActions();
  const licenses = query.items ?? [];
  const caption = t('history.deleted.caption', {
    count: REVISION_RETENTION_DAYS,
  });
  const header = (
    <ScreenHeader
      title={t('shell.destinations.RecentlyDeleted')}
      onBack={handleBack}
    />
  );

  if (licenses.length === 0) {
    return (
      <HistoryPlaceholder header={header} query={query}>
        <EmptyState
          icon={faTrashCan}
          title={t('history.deleted.emptyTitle')}
          message={caption}
        />
      </HistoryPlaceholder>
    );
  }

  return (
    <ListScreen
      header={header}
      introduction={
        <>
          <AppText tone="secondary">{caption}</AppText>
          <View style={styles.actions}>
            <Pill
              icon={faRotateLeft}
              label={t('history.deleted.restoreAll')}
              onPress={() => restoreLicenses(licenses)}
            />
            <Pill
              icon={faTrashCan}
              label={t('history.deleted.purgeAll')}
              onPress={() => purgeLicenses(licenses)}
            />
          </View>
        </>
      }
      items={licenses}
      isGrouped
      getKey={license => license.id}
      renderItem={license => (
        <DeletedLicenseRow
          license={license}
          onPress={() =>
            navigation.navigate('VersionHistory', { licenseId: license.id })
          }
          onRestore={() => restoreLicenses([license])}
          onPurge={() => purgeLicenses([license])}
        />
      )}
    />
  );
}
