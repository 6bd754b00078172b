import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen/ScrollScreen';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import type { ScreenProps } from '../../navigation/routes';
import { ChangePasswordFlow } from './ChangePasswordFlow';
import { DisableLockFlow } from './DisableLockFlow';
import { EnableLockFlow } from './EnableLockFlow';

const flows = {
  enableLock: EnableLockFlow,
  changePassword: ChangePasswordFlow,
  disableLock: DisableLockFlow,
};

export function Password({ navigation, route }: ScreenProps<'Password'>) {
  useMenuCommand('cancel', navigation.goBack);
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { purpose } = route.params;
  const Flow = flows[purpose];

  function handleFinish(message: string, tone?: 'danger') {
    showToast({ message, tone });
    // The user may have left while the hash was being derived.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(`lock.${purpose}.title`)}
          onCancel={navigation.goBack}
        />
      }>
      <Flow onFinish={handleFinish} />
    </ScrollScreen>
  );
}
