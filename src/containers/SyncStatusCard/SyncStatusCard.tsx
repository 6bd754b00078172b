import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppDispatch } from '../../store/hooks';
import { syncRequested, uploadApproved } from '../../store/slices/syncSlice';
import { isPaused } from '../../sync/syncStatus';
import { ICON_SIZE, useStyles } from './styles';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useOverlay();
  const { status, icon, tone, title, syncTimeText, waitingText } =
    useSyncStatus();

  const caption =
    status === 'synced'
      ? (syncTimeText ?? t('sync.justNow'))
      : (waitingText ?? t(`sync.captions.${status}`));
  const isShort = ['starting', 'syncing', 'synced'].includes(status);

  async function handleResume() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.upload.title'),
      message: t('sync.upload.message'),
      confirmLabel: t('sync.upload.confirm'),
      cancelLabel: t('sync.upload.cancel'),
    });
    if (isConfirmed) {
      dispatch(uploadApproved());
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={ICON_SIZE} isRound />
      </View>
      <View style={styles.body}>
        <View accessible style={[styles.text, !isShort && styles.longText]}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
        {isPaused(status) && (
          <Pill
            variant="primary"
            label={t('sync.resume')}
            onPress={handleResume}
          />
        )}
        {!isPaused(status) && status !== 'offline' && (
          <Pill
            label={t('sync.syncNow')}
            isDisabled={status === 'starting' || status === 'syncing'}
            onPress={() => dispatch(syncRequested())}
          />
        )}
      </View>
    </Card>
  );
}
