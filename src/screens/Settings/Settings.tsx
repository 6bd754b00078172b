import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncStatusCard } from '../../containers/SyncStatusCard/SyncStatusCard';
import { useDestinationBack } from '../../hooks/useDestinationBack';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { GeneralSettings } from './GeneralSettings';
import { ReminderSettings } from './ReminderSettings';
import { SecuritySettings } from './SecuritySettings';
import { useStyles } from './styles';

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { device } = useServices();
  const handleBack = useDestinationBack();

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('shell.destinations.Settings')}
          onBack={handleBack}
        />
      }>
      <SyncStatusCard />
      <ReminderSettings />
      <SecuritySettings />
      <GeneralSettings />
      <SectionHeader title={t('settings.about')} />
      <Card hasSeparators>
        <ListRow
          title={t('settings.version')}
          value={device.appVersion}
          leading={<IconTile icon={faCircleInfo} />}
        />
        <ListRow
          title={t('settings.acknowledgments')}
          leading={<IconTile icon={faHeart} color="rose" />}
          hasChevron
          onPress={() => navigation.navigate('Acknowledgments')}
        />
      </Card>
      <AppText variant="caption" tone="secondary" style={styles.footnote}>
        {t('settings.privacy')}
      </AppText>
    </ScrollScreen>
  );
}
