import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../components/Overlay/OverlayContext';

/** Asks before any navigation removes the screen while `hasChanges` is true. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
