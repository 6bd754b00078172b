import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListScreen } from '../../components/ListScreen/ListScreen';
import { Dialog } from '../../components/Overlay/Dialog';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import type { ScreenProps } from '../../navigation/routes';
import { expandNotices, type Notice } from './noticeCompression';
import { styles } from './styles';

/** Metro evaluates a module when it is first required, so launch skips this. */
function loadNotices(): Notice[] {
  return expandNotices(require('./notices.json'));
}

export function Acknowledgments({
  navigation,
}: ScreenProps<'Acknowledgments'>) {
  useMenuCommand('cancel', navigation.goBack);
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const [notices] = useState(loadNotices);

  function showNotice({ name, text }: Notice) {
    showDialog(close => (
      <Dialog
        title={name}
        actions={<Button label={t('common.close')} onPress={close} />}>
        <ScrollView style={styles.noticeText}>
          <AppText variant="caption" selectable>
            {text}
          </AppText>
        </ScrollView>
      </Dialog>
    ));
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('settings.acknowledgments')}
          onBack={navigation.goBack}
        />
      }
      introduction={
        <AppText tone="secondary">
          {t('settings.acknowledgmentsIntroduction')}
        </AppText>
      }
      items={notices}
      isGrouped
      getKey={notice => notice.name}
      renderItem={notice => (
        <ListRow
          title={notice.name}
          subtitle={notice.license}
          hasChevron
          onPress={() => showNotice(notice)}
        />
      )}
    />
  );
}
