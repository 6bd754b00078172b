import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../components/Overlay/OverlayContext';
import { useServices } from '../services/ServicesContext';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useOverlay();

  return useCallback(
    (text: string, message: string = t('common.copied')) => {
      clipboard.setText(text);
      showToast({ message });
    },
    [clipboard, showToast, t],
  );
}
