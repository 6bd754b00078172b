import { faImage } from '@fortawesome/free-regular-svg-icons/faImage';
import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DropZone } from '../../components/DropZone/DropZone';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { LicenseIcon } from '../../components/LicenseIcon/LicenseIcon';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { Touchable } from '../../components/Touchable/Touchable';
import type { LicenseForm } from '../../domain/licenseForm';
import { stageIconFile } from '../../files/stageFile';
import { useAssetUri } from '../../hooks/useAssetUri';
import { useFileStaging } from '../../hooks/useFileStaging';
import { useStyles } from './styles';

const ICON_SIZE = 70;

export function IconField() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showMenu } = useOverlay();
  const anchor = useRef<View>(null);
  const name = useWatch<LicenseForm, 'name'>({ name: 'name' });
  const { field } = useController<LicenseForm, 'iconAssetId'>({
    name: 'iconAssetId',
  });
  const uri = useAssetUri(field.value);
  const hasIcon = field.value !== null;
  const { addFiles, pickFiles } = useFileStaging(
    stageIconFile,
    { contentType: 'image', allowsMultiple: false },
    field.onChange,
  );

  function showIconMenu() {
    showMenu({
      anchor,
      items: [
        { label: t('editor.icon.choose'), icon: faImage, onPress: pickFiles },
        {
          label: t('editor.icon.remove'),
          icon: faTrashCan,
          isDestructive: true,
          onPress: () => field.onChange(null),
        },
      ],
    });
  }

  return (
    <DropZone testID="icon-drop-target" isCompact onDrop={addFiles}>
      <Touchable
        ref={anchor}
        label={t(hasIcon ? 'editor.icon.change' : 'editor.icon.add')}
        onPress={hasIcon ? showIconMenu : pickFiles}
        style={styles.iconButton}>
        {hasIcon ? (
          <LicenseIcon name={name} uri={uri} size={ICON_SIZE} />
        ) : (
          <IconTile icon={faImage} tone="info" size={ICON_SIZE} />
        )}
        <View style={styles.iconBadge}>
          <Icon icon={hasIcon ? faPen : faPlus} size={10} tone="onPrimary" />
        </View>
      </Touchable>
    </DropZone>
  );
}
