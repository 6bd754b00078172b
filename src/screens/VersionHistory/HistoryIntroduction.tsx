import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import type { License } from '../../domain/license';
import { REVISION_RETENTION_DAYS } from '../../domain/limits';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useStyles } from './styles';

interface HistoryIntroductionProps {
  license: License;
  isDeleted: boolean;
}

export function HistoryIntroduction({
  license,
  isDeleted,
}: HistoryIntroductionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const iconUri = useAssetUri(license.iconAssetId);
  return (
    <>
      <View style={styles.identity}>
        <LicenseIcon name={license.name} uri={iconUri} size={48} />
        <View style={styles.growing}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {license.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('history.caption', { count: REVISION_RETENTION_DAYS })}
          </AppText>
        </View>
      </View>
      {isDeleted && (
        <Banner
          tone="info"
          icon={faTrash}
          message={t('history.deletedNotice')}
        />
      )}
    </>
  );
}
