import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/AppMark/AppMark';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLockEnabled } from '../../store/selectors/lock';
import { lockApp } from '../../store/thunks/lock';
import { useStyles } from './styles';

export function SidebarHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  return (
    <View style={styles.brand}>
      <AppMark size={36} />
      <AppText variant="section" style={styles.label}>
        Keyfolio
      </AppText>
      {isLockEnabled && (
        <IconButton
          icon={faLock}
          label={t('shell.menu.lock')}
          variant="chip"
          size="small"
          onPress={() => dispatch(lockApp())}
        />
      )}
    </View>
  );
}
