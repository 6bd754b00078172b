import { useCallback, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useOverlay } from '../components/Overlay/OverlayContext';
import type { License } from '../domain/license';
import { useCopyText } from './useCopyText';

/** Returns a function that copies a license's only key, or asks which one. */
export function useCopyKey() {
  const { t } = useTranslation();
  const { showMenu } = useOverlay();
  const copyText = useCopyText();

  return useCallback(
    ({ keys }: License, anchor?: RefObject<View | null>) => {
      const items = keys.map((key, index) => ({
        label: key.label ?? t('fields.numberedKey', { position: index + 1 }),
        caption: key.keyValue,
        isCaptionMono: true,
        onPress: () => copyText(key.keyValue, t('detail.keyCopied')),
      }));
      if (items.length > 1) {
        showMenu({ title: t('list.chooseKey'), anchor, items });
      } else {
        items[0]?.onPress();
      }
    },
    [copyText, showMenu, t],
  );
}
