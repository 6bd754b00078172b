import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Pill } from '../../components/Pill/Pill';
import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyKey } from '../../hooks/useCopyKey';
import { useDeleteLicenses } from '../../hooks/useDeleteLicenses';
import { useMenuCommand } from '../../hooks/useMenuCommand';

interface DetailActionsProps {
  license: License;
}

export function DetailActions({ license }: DetailActionsProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { pushRoute } = useAppNavigation();
  const { showMenu } = useOverlay();
  const copyKey = useCopyKey();
  const deleteLicenses = useDeleteLicenses();
  const anchor = useRef<View>(null);
  const routeParameters = { licenseId: license.id };

  const handleEdit = () => pushRoute('Editor', routeParameters);

  // Leaving first keeps the deleted state out of the transition.
  const handleDelete = () => deleteLicenses([license], goBack);

  function handleMenuPress() {
    showMenu({
      anchor,
      items: [
        {
          label: t('detail.versionHistory'),
          icon: faClockRotateLeft,
          onPress: () => pushRoute('VersionHistory', routeParameters),
        },
        {
          label: t('common.delete'),
          icon: faTrash,
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  useMenuCommand('edit', handleEdit);
  useMenuCommand('delete', handleDelete);
  useMenuCommand('copyKey', () => copyKey(license), license.keys.length > 0);

  return (
    <>
      <Pill
        label={t('common.edit')}
        variant="onGradient"
        size="large"
        onPress={handleEdit}
      />
      <IconButton
        ref={anchor}
        icon={faEllipsis}
        label={t('common.moreActions')}
        variant="onGradient"
        onPress={handleMenuPress}
      />
    </>
  );
}
