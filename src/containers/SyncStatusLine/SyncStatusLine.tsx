import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useStyles } from './styles';

export function SyncStatusLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, icon, tone, title, syncTimeText, waitingText } =
    useSyncStatus();

  const syncedText = syncTimeText
    ? t('sync.sidebar.syncedAt', { time: syncTimeText })
    : t('sync.sidebar.syncedJustNow');

  return (
    <View accessible style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {status === 'synced' ? syncedText : (waitingText ?? title)}
      </AppText>
    </View>
  );
}
